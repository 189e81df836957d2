import type { AccelerometerSample } from '../../platform/sensors';

// Accelerations are in m/s². docs/performance.md explains the rules and their limits.
export const MOTION_BASELINE_MS = 1000;
export const MOTION_DURATION_MS = 150;
export const STANDARD_GRAVITY = 9.80665;

/** A longer gap between samples counts as this, so two isolated spikes cannot fire. */
const MAX_INTERVAL_MS = 100;
const MEAN_TIME_CONSTANT_MS = 100;
/** Length of the mean deviation over its mean length: 1 for a push, near 0 for an oscillation. */
const MIN_COHERENCE = 0.8;

/** Jitter is the distance between consecutive samples. Sensor noise stays below 0.2. */
const VIBRATION_JITTER = 0.25;
/** With this limit and time constant, a pickup's own jitter takes seconds to count as vibration. */
const MAX_JITTER = 0.5;
const JITTER_TIME_CONSTANT_MS = 12000;
/** Cross product of the mean and latest deviation, in (m/s²)². It is 0 for a straight push. */
const MIN_MOTOR_ROTATION = 3;
const MAX_IN_PLANE_Z = 0.15;

/** Deviation along gravity: a gentle lift, or a tilt of 18°. */
const MIN_VERTICAL_DEVIATION = 0.5;
/** The fraction of an oscillation that aliasing can leave in the vertical mean. */
const OSCILLATION_LEAKAGE = 0.2;
const VERTICAL_DURATION_MS = 200;
/** A vertical mean this far above the whole oscillation counts at once, as in a walk. */
const DOMINANT_VERTICAL_MARGIN = 1.5;

export interface MotionDetector {
  /** Returns true while motion is detected. The first second supplies the baseline. */
  addSample(sample: AccelerometerSample): boolean;
  hasBaseline(): boolean;
  /** Distance of the latest sample from the baseline; 0 until there is one. */
  getDeviationG(): number;
}

export type Vector = Record<'x' | 'y' | 'z', number>;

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
  const checkThreshold = createDurationCheck(MOTION_DURATION_MS);
  const checkUpward = createDurationCheck(VERTICAL_DURATION_MS);
  const checkDownward = createDurationCheck(VERTICAL_DURATION_MS);
  const previous = { timestampMs: 0, x: 0, y: 0, z: 0 };
  const baseline = { x: 0, y: 0, z: 0 };
  const deviation = { x: 0, y: 0, z: 0 };
  const meanDeviation = { x: 0, y: 0, z: 0 };
  let meanDeviationLength = 0;
  let meanJitter = 0;
  let sampleCount = 0;
  let elapsedMs = 0;
  let isBaselineFixed = false;

  function addSample(sample: AccelerometerSample): boolean {
    // One NaN would stay in the means and disable detection.
    if (!Number.isFinite(sample.timestampMs + getLength(sample))) {
      return false;
    }
    const reference = sampleCount === 0 ? sample : previous;
    const intervalMs = Math.max(0, sample.timestampMs - reference.timestampMs);
    const jitter = Math.min(MAX_JITTER, getDistance(sample, reference));
    previous.timestampMs = sample.timestampMs;
    previous.x = sample.x;
    previous.y = sample.y;
    previous.z = sample.z;
    sampleCount += 1;
    elapsedMs += intervalMs;

    // One second of vibration gives a poor baseline, so averaging continues until it ends.
    isBaselineFixed ||= hasBaseline() && isSurfaceStill();
    if (!isBaselineFixed) {
      moveToward(baseline, sample, 1 / sampleCount);
    }
    if (!hasBaseline()) {
      meanJitter += (jitter - meanJitter) / sampleCount;
      return false;
    }
    const stepMs = Math.min(intervalMs, MAX_INTERVAL_MS);
    updateDeviation(sample, stepMs);
    meanJitter += ((jitter - meanJitter) * stepMs) / JITTER_TIME_CONSTANT_MS;
    if (isMotorRunning()) {
      meanJitter = MAX_JITTER;
    }
    const isLarge = checkThreshold(getLength(deviation) > threshold, stepMs);
    const isVertical = checkVerticalMotion(stepMs);
    return isLarge && (isVertical || (isSurfaceStill() && isCoherent()));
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
    const limit = Math.max(
      MIN_VERTICAL_DEVIATION,
      OSCILLATION_LEAKAGE * oscillation,
    );
    const isUpward = checkUpward(vertical > limit, stepMs);
    const isDownward = checkDownward(vertical < -limit, stepMs);
    const isDominant =
      Math.abs(vertical) > oscillation + DOMINANT_VERTICAL_MARGIN;
    // On a stand, the motor's plane has a vertical part too.
    return (
      (isUpward || isDownward || isDominant) && !isInScreenPlane(meanDeviation)
    );
  }

  /** A motor that aliases near 0 Hz has little jitter, but rotates in the screen's plane. */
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

  function isSurfaceStill(): boolean {
    return meanJitter < VIBRATION_JITTER;
  }

  function hasBaseline(): boolean {
    return elapsedMs >= MOTION_BASELINE_MS;
  }

  return {
    addSample,
    hasBaseline,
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

function moveToward(mean: Vector, target: Vector, weight: number): void {
  mean.x += (target.x - mean.x) * weight;
  mean.y += (target.y - mean.y) * weight;
  mean.z += (target.z - mean.z) * weight;
}

function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function getLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

function getDistance(a: Vector, b: Vector): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);
}
