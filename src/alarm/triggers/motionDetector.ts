import type { AccelerometerSample } from '../../platform/sensors';
import { ActivityMeter, METER_WARM_UP_MS } from './ActivityMeter';
import {
  createStepTimer,
  getDotProduct,
  getLength,
  moveToward,
  type Vector,
} from './sampleMath';

// Accelerations are in m/s². docs/performance.md explains the rules and their limits.
export const MOTION_BASELINE_MS = METER_WARM_UP_MS;
export const MOTION_DURATION_MS = 150;
export const STANDARD_GRAVITY = 9.80665;

const MEAN_TIME_CONSTANT_MS = 100;
/** Length of the mean deviation over its mean length: 1 for a push, near 0 for an oscillation. */
const MIN_COHERENCE = 0.8;

/** Cross product of the mean and latest deviation, in (m/s²)². It is 0 for a straight push. */
const MIN_MOTOR_ROTATION = 3;
/** Twice the noise of the noisiest sensors. */
const MAX_IN_PLANE_Z = 0.35;

/** Deviation along gravity: a gentle lift, or a tilt of 18°. */
const MIN_VERTICAL_DEVIATION = 0.5;
const VERTICAL_DURATION_MS = 200;
/** A vertical mean this far above the whole oscillation counts at once, as in a walk. */
const DOMINANT_VERTICAL_MARGIN = 1.5;

interface MotionDetector {
  /** Returns true while motion is detected. The first second supplies the baseline. */
  addSample(sample: AccelerometerSample): boolean;
  /** Distance of the latest sample from the baseline; 0 until there is one. */
  getDeviationG(): number;
}

export function getMotionThresholdG(sensitivity: number): number {
  if (!Number.isInteger(sensitivity) || sensitivity < 1 || sensitivity > 9) {
    throw new RangeError(
      `sensitivity must be an integer from 1 to 9, received ${sensitivity}`,
    );
  }
  return 0.6 - 0.06 * sensitivity;
}

/**
 * Detects a deviation from the baseline that exceeds the threshold for 150 ms
 * and either keeps its direction on a still surface or has a clear vertical
 * part. Vehicles and vibration motors push sideways; a hand lifts or tilts.
 */
export function createMotionDetector(sensitivity: number): MotionDetector {
  const threshold = getMotionThresholdG(sensitivity) * STANDARD_GRAVITY;
  const getStepMs = createStepTimer();
  const meter = new ActivityMeter();
  const checkThreshold = createDurationCheck(MOTION_DURATION_MS);
  const checkUpward = createDurationCheck(VERTICAL_DURATION_MS);
  const checkDownward = createDurationCheck(VERTICAL_DURATION_MS);
  const baseline = { x: 0, y: 0, z: 0 };
  const deviation = { x: 0, y: 0, z: 0 };
  const meanDeviation = { x: 0, y: 0, z: 0 };
  let meanDeviationLength = 0;
  let isBaselineFixed = false;

  function addSample(sample: AccelerometerSample): boolean {
    const stepMs = getStepMs(sample);
    if (!stepMs) {
      return false;
    }
    // One second of vibration gives a poor baseline, so averaging continues until it ends.
    isBaselineFixed ||= hasBaseline() && meter.isSurfaceStill();
    meter.addSample(sample, stepMs);
    if (!isBaselineFixed) {
      moveToward(baseline, sample, stepMs / meter.elapsedMs);
    }
    if (!hasBaseline()) {
      return false;
    }
    updateDeviation(sample, stepMs);
    if (isMotorRunning()) {
      meter.markSurfaceVibrating();
    }
    const isLarge = checkThreshold(getLength(deviation) > threshold, stepMs);
    const isVertical = checkVerticalMotion(stepMs);
    return isLarge && (isVertical || (meter.isSurfaceStill() && isCoherent()));
  }

  function updateDeviation(sample: Vector, stepMs: number): void {
    deviation.x = sample.x - baseline.x;
    deviation.y = sample.y - baseline.y;
    deviation.z = sample.z - baseline.z;
    const weight = stepMs / (stepMs + MEAN_TIME_CONSTANT_MS);
    moveToward(meanDeviation, deviation, weight);
    meanDeviationLength +=
      (getLength(deviation) - meanDeviationLength) * weight;
  }

  function checkVerticalMotion(stepMs: number): boolean {
    const vertical = getDotProduct(meanDeviation, baseline) / STANDARD_GRAVITY;
    const oscillation = meanDeviationLength - getLength(meanDeviation);
    const isUpward = checkUpward(vertical > MIN_VERTICAL_DEVIATION, stepMs);
    const isDownward = checkDownward(
      vertical < -MIN_VERTICAL_DEVIATION,
      stepMs,
    );
    const isDominant =
      Math.abs(vertical) > oscillation + DOMINANT_VERTICAL_MARGIN;
    // On a stand, the motor's plane has a vertical part too.
    return (
      (isUpward || isDownward || isDominant) && !isInScreenPlane(meanDeviation)
    );
  }

  /** A motor that aliases near 0 Hz moves as slowly as a hand, but rotates in the screen's plane. */
  function isMotorRunning(): boolean {
    const rotation =
      meanDeviation.x * deviation.y - meanDeviation.y * deviation.x;
    return (
      Math.abs(rotation) > MIN_MOTOR_ROTATION &&
      isInScreenPlane(deviation) &&
      isInScreenPlane(meanDeviation)
    );
  }

  function isCoherent(): boolean {
    return getLength(meanDeviation) > MIN_COHERENCE * meanDeviationLength;
  }

  function hasBaseline(): boolean {
    return meter.elapsedMs >= MOTION_BASELINE_MS;
  }

  return {
    addSample,
    getDeviationG: () => getLength(deviation) / STANDARD_GRAVITY,
  };
}

/** The check takes every sample, and returns whether `condition` has held for `durationMs`. */
function createDurationCheck(
  durationMs: number,
): (condition: boolean, stepMs: number) => boolean {
  let wasTrue = false;
  let heldMs = 0;
  return (condition, stepMs) => {
    heldMs = condition && wasTrue ? heldMs + stepMs : 0;
    wasTrue = condition;
    return heldMs >= durationMs;
  };
}

function isInScreenPlane(vector: Vector): boolean {
  return Math.abs(vector.z) < MAX_IN_PLANE_Z;
}
