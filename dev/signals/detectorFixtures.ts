import { SENSITIVITY_LEVELS } from '../../src/alarm/effectiveSettings';
import { createMotionDetector } from '../../src/alarm/triggers/motionDetector';
import type { AccelerometerSample } from '../../src/platform/sensors';
import {
  createPulse,
  createRestSamples,
  createTilt,
  createWhiteNoise,
  getSineValue,
} from './basicSignals';
import { addSignal, findFirstTriggerMs, type Signal } from './signal';

export const LOW = SENSITIVITY_LEVELS.low;
export const MEDIUM = SENSITIVITY_LEVELS.medium;
export const HIGH = SENSITIVITY_LEVELS.high;
export const REST_SAMPLES = createRestSamples();
export const PICKUP = createTilt({
  startMs: 3000,
  durationMs: 600,
  angleDegrees: 50,
});

export function findTriggerMs(
  samples: AccelerometerSample[],
  sensitivity = MEDIUM,
): number {
  return findFirstTriggerMs(createMotionDetector(sensitivity), samples);
}

export function detectsMotion(
  samples: AccelerometerSample[],
  sensitivity = MEDIUM,
): boolean {
  return findTriggerMs(samples, sensitivity) < Infinity;
}

export function addToRest(...signals: Signal[]): AccelerometerSample[] {
  return signals.reduce(addSignal, REST_SAMPLES);
}

export function createPush(
  overrides: Partial<Parameters<typeof createPulse>[0]> = {},
): Signal {
  return createPulse({
    startMs: 2000,
    durationMs: 1000,
    axis: 'x',
    amplitudeG: 0.4,
    ...overrides,
  });
}

/** The sway of a hand that keeps the phone level during a walk. */
export function createLevelCarry(startMs = 2000): Signal {
  return timeMs => {
    const elapsedMs = Math.max(0, timeMs - startMs);
    return {
      x: 0.3 * getSineValue(0.9, elapsedMs),
      y: 0.3 * getSineValue(1.8, elapsedMs),
      z: 0.7 * getSineValue(1.8, elapsedMs),
    };
  };
}

/** Twenty copies of `samples`, each with different white noise. */
export function createNoisyCopies(
  samples: AccelerometerSample[],
  standardDeviation: number,
): AccelerometerSample[][] {
  return Array.from({ length: 20 }, (_, seed) =>
    addSignal(samples, createWhiteNoise(standardDeviation, seed)),
  );
}

export const INVALID_SAMPLE_FIELDS: [string, Partial<AccelerometerSample>][] = [
  ['a NaN value', { x: NaN }],
  ['a value beyond any sensor', { z: 3.4e38 }],
  ['a NaN timestamp', { timestampMs: NaN }],
  ['a timestamp that goes backward', { timestampMs: 0 }],
  ['a timestamp far ahead', { timestampMs: 1e12 }],
];
