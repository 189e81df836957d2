import { createStationaryDetector } from '../../src/alarm/triggers/stationaryDetector';
import { FakePhone } from './FakePhone';

function recordSamples(durationMs: number, startMovement) {
  const phone = new FakePhone();
  phone.launchApp();
  const samples = [];
  phone.accelerometer.subscribe(sample => samples.push(sample));
  startMovement(phone.accelerometer);
  phone.clock.advanceTimeMs(durationMs);
  return samples;
}

it.each([
  ['putPhoneDown', true],
  ['startRide', true],
  ['liftPhone', false],
  ['startWalking', false],
  ['carryLevel', false],
])(
  'after %s, a stationary second occurring is %s',
  (controlName, isExpected) => {
    const samples = recordSamples(10_000, accelerometer =>
      accelerometer[controlName](),
    );

    expect(samples.some(createStationaryDetector(1000).addSample)).toBe(
      isExpected,
    );
  },
);

it('tilts from 50° to flat in layPhoneDown', () => {
  const samples = recordSamples(1000, accelerometer =>
    accelerometer.layPhoneDown(1000),
  );
  const getDegrees = ({ y, z }) => (Math.atan2(y, z) * 180) / Math.PI;

  expect([samples[0], samples.at(-1)].map(getDegrees)).toEqual([
    expect.closeTo(49, 0),
    expect.closeTo(0, 0),
  ]);
});

it('repeats one timestamp during the stall constantTimestamp', () => {
  const samples = recordSamples(60, accelerometer => {
    accelerometer.stall = 'constantTimestamp';
  });

  expect(samples.map(sample => sample.timestampMs)).toEqual([0, 0, 0]);
});
