import { SENSITIVITY_LEVELS } from '../../src/alarm/effectiveSettings';
import { createMotionDetector } from '../../src/alarm/triggers/motionDetector';
import type { AccelerometerSample } from '../../src/platform/sensors';
import { createPulse, createRestSamples, createTilt } from './basicSignals';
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
