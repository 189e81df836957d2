import type { AccelerometerSample } from '../platform/Accelerometer';

export const MOTION_BASELINE_MS = 1000;
const STANDARD_GRAVITY = 9.80665;
const MIN_DURATION_MS = 150;

export interface MotionDetector {
  /** Returns true while motion is detected. The first second is the baseline. */
  addSample(sample: AccelerometerSample): boolean;
  hasBaseline(): boolean;
  /** Distance of the latest sample from rest; 0 until there is a baseline. */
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

export function createMotionDetector(sensitivity: number): MotionDetector {
  const thresholdG = getMotionThresholdG(sensitivity);
  const baseline = { x: 0, y: 0, z: 0 };
  let baselineSampleCount = 0;
  let firstTimestampMs: number | undefined;
  let runStartMs: number | undefined;
  let hasBaseline = false;
  let deviationG = 0;

  function addSample({ timestampMs, x, y, z }: AccelerometerSample): boolean {
    firstTimestampMs ??= timestampMs;
    hasBaseline = timestampMs - firstTimestampMs >= MOTION_BASELINE_MS;
    if (!hasBaseline) {
      baselineSampleCount += 1;
      baseline.x += (x - baseline.x) / baselineSampleCount;
      baseline.y += (y - baseline.y) / baselineSampleCount;
      baseline.z += (z - baseline.z) / baselineSampleCount;
      return false;
    }
    deviationG =
      Math.hypot(x - baseline.x, y - baseline.y, z - baseline.z) /
      STANDARD_GRAVITY;
    if (deviationG <= thresholdG) {
      runStartMs = undefined;
      return false;
    }
    runStartMs ??= timestampMs;
    return timestampMs - runStartMs >= MIN_DURATION_MS;
  }

  return {
    addSample,
    hasBaseline: () => hasBaseline,
    getDeviationG: () => deviationG,
  };
}
