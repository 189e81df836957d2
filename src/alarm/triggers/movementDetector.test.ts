import {
  addToRest,
  createLevelCarry,
  createPush,
  MEDIUM,
  PICKUP,
  REST_SAMPLES,
} from '../../../dev/signals/detectorFixtures';
import { findFirstTriggerMs, sampleSignal } from '../../../dev/signals/signal';
import type { AccelerometerSample } from '../../platform/sensors';
import { createMovementDetector } from './movementDetector';

const OPTIONS = { sensitivity: MEDIUM, detectsCarry: true };

function findTrigger(samples: AccelerometerSample[], options = OPTIONS) {
  return samples.map(createMovementDetector(options).addSample).find(Boolean);
}

it('reports a pickup as motion', () => {
  expect(findTrigger(sampleSignal(PICKUP, 6000))).toBe('motion');
});

it('reports a level carry as carry', () => {
  expect(findTrigger(addToRest(createLevelCarry()))).toBe('carry');
});

it('ignores a level carry when detectsCarry is false', () => {
  expect(
    findTrigger(addToRest(createLevelCarry()), {
      ...OPTIONS,
      detectsCarry: false,
    }),
  ).toBeUndefined();
});

it('ignores a push during its first second without baselineSamples', () => {
  const push = createPush({ startMs: 100, durationMs: 200 });

  expect(findTrigger(addToRest(push))).toBeUndefined();
});

it.each([1000, 5000])(
  'detects from the sample after baselineSamples of %d ms',
  durationMs => {
    const baselineCount = durationMs / 20 + 1;
    const detector = createMovementDetector(
      OPTIONS,
      REST_SAMPLES.slice(0, baselineCount),
    );
    const samples = addToRest(createPush({ startMs: durationMs + 20 }));

    expect(findFirstTriggerMs(detector, samples.slice(baselineCount))).toBe(
      durationMs + 180,
    );
  },
);

it.each([
  [
    'half of the motion threshold',
    createPush({ durationMs: 6000, amplitudeG: 0.15 }),
  ],
  ['half of the carry duration', createLevelCarry(6900)],
])('returns a progress of 0.5 at %s', (_, signal) => {
  const detector = createMovementDetector(OPTIONS);
  addToRest(signal).forEach(detector.addSample);

  expect(detector.getProgress()).toBeCloseTo(0.5, 1);
});
