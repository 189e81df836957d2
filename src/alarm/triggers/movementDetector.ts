import type { AccelerometerSample } from '../../platform/sensors';
import { createCarryDetector } from './carryDetector';
import { createMotionDetector, getMotionThresholdG } from './motionDetector';

export type MovementTrigger = 'motion' | 'carry';

export interface MovementOptions {
  sensitivity: number;
  detectsCarry: boolean;
}

export interface MovementDetector {
  /** Returns the trigger that fires at `sample`, or null. */
  addSample(sample: AccelerometerSample): MovementTrigger | null;
  /**
   * How close the nearer trigger is to firing, from 0 at rest. It can exceed 1 without firing,
   * as it does for a knock.
   */
  getProgress(): number;
}

/**
 * Runs the motion and carry detectors together. `baselineSamples` is the interval of a
 * stationary detector; without it, the first second of samples is the baseline.
 */
export function createMovementDetector(
  { sensitivity, detectsCarry }: MovementOptions,
  baselineSamples: AccelerometerSample[] = [],
): MovementDetector {
  const motionDetector = createMotionDetector(sensitivity);
  const carryDetector = detectsCarry ? createCarryDetector(sensitivity) : null;

  function addSample(sample: AccelerometerSample): MovementTrigger | null {
    const isCarried = carryDetector?.addSample(sample);
    if (motionDetector.addSample(sample)) {
      return 'motion';
    }
    return isCarried ? 'carry' : null;
  }

  function getProgress(): number {
    return Math.max(
      motionDetector.getDeviationG() / getMotionThresholdG(sensitivity),
      carryDetector?.getProgress() ?? 0,
    );
  }

  baselineSamples.forEach(addSample);
  return { addSample, getProgress };
}
