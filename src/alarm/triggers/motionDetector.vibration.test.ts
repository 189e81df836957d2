import {
  createNoise,
  createRestSamples,
  getGravity,
} from '../../../dev/signals/basicSignals';
import {
  addToRest,
  createPush,
  detectsMotion,
  findTriggerMs,
  HIGH,
  LOW,
  MEDIUM,
  PICKUP,
  REST_SAMPLES,
} from '../../../dev/signals/detectorFixtures';
import {
  createCallVibrations,
  createMotorSweep,
  createMotorVibration,
} from '../../../dev/signals/motorVibration';
import {
  addSignal,
  sampleSignal,
  type Signal,
} from '../../../dev/signals/signal';
import type { AccelerometerSample } from '../../platform/sensors';

const ROAD_NOISE = createNoise(0.5);

describe.each([LOW, MEDIUM, HIGH])(
  'vibration motor at sensitivity %d',
  sensitivity => {
    function countTriggers(
      samples: AccelerometerSample[],
      vibrations: Signal[],
    ) {
      return vibrations.filter(vibration =>
        detectsMotion(addSignal(samples, vibration), sensitivity),
      ).length;
    }

    it('is ignored when it starts after the baseline', () => {
      expect(countTriggers(REST_SAMPLES, createCallVibrations(2000))).toBe(0);
    });

    it('is ignored when it runs during the baseline', () => {
      expect(countTriggers(REST_SAMPLES, createCallVibrations(0))).toBe(0);
    });

    it('is ignored when the phone is on a stand', () => {
      const samples = sampleSignal(() => getGravity(60), 6000);

      expect(countTriggers(samples, createMotorSweep({ startMs: 2000 }))).toBe(
        0,
      );
    });

    it('does not mask a pickup', () => {
      const vibrations = createMotorSweep({ startMs: 0 });

      expect(countTriggers(sampleSignal(PICKUP, 4500), vibrations)).toBe(
        vibrations.length,
      );
    });

    it('leaves no baseline error that fires after it stops', () => {
      const vibration = createMotorVibration({
        frequencyHz: 150.5,
        driftHz: 0,
        startMs: 0,
        onMs: 1000,
        offMs: Infinity,
      });
      const samples = addSignal(createRestSamples(30000), vibration);

      expect(detectsMotion(samples, sensitivity)).toBe(false);
    });
  },
);

describe('in a vehicle', () => {
  it('ignores cornering', () => {
    const cornering = createPush({
      startMs: 4000,
      durationMs: 3000,
      amplitudeG: 0.3,
    });

    expect(detectsMotion(addToRest(ROAD_NOISE, cornering), HIGH)).toBe(false);
  });

  it('ignores cornering when the ride starts after the baseline', () => {
    const samples = addSignal(
      createRestSamples(30000),
      createPush({ startMs: 25000 }),
    );
    const ride = [
      ...samples.slice(0, 100),
      ...addSignal(samples.slice(100), ROAD_NOISE),
    ];

    expect(detectsMotion(ride)).toBe(false);
  });

  it('fires on a level lift', () => {
    const lift = createPush({ startMs: 6000, durationMs: 300, axis: 'z' });

    expect(detectsMotion(addToRest(ROAD_NOISE, lift))).toBe(true);
  });

  it('fires on a tilt', () => {
    expect(
      detectsMotion(addSignal(sampleSignal(PICKUP, 4000), ROAD_NOISE)),
    ).toBe(true);
  });

  it('fires on a sideways push after the ride has ended', () => {
    const samples = addSignal(
      createRestSamples(20000),
      createPush({ startMs: 15000 }),
    );
    const ride = [
      ...addSignal(samples.slice(0, 100), ROAD_NOISE),
      ...samples.slice(100),
    ];

    expect(findTriggerMs(ride)).toBe(15160);
  });
});
