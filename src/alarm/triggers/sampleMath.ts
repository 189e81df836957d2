import type { AccelerometerSample } from '../../platform/sensors';

/** A longer gap between samples counts as this, so two isolated spikes cannot fire. */
const MAX_STEP_MS = 100;
/** About 100 g, which is beyond the range of a phone's sensor. */
const MAX_ACCELERATION = 1000;

/** In m/s², like every acceleration in the detectors. */
export type Vector = Record<'x' | 'y' | 'z', number>;

/**
 * The timer returns the time since the previous sample, and 0 for the first. It returns null for
 * a sample whose timestamp does not advance or whose value, such as NaN, would corrupt a mean.
 */
export function createStepTimer(): (
  sample: AccelerometerSample,
) => number | null {
  let previousMs: number | undefined;
  return sample => {
    const { timestampMs } = sample;
    if (!(
      Number.isFinite(timestampMs) && getLength(sample) < MAX_ACCELERATION
    )) {
      return null;
    }
    if (previousMs === undefined) {
      previousMs = timestampMs;
      return 0;
    }
    const intervalMs = timestampMs - previousMs;
    previousMs = timestampMs;
    return intervalMs > 0 ? Math.min(intervalMs, MAX_STEP_MS) : null;
  };
}

export function moveToward(mean: Vector, target: Vector, weight: number): void {
  mean.x += (target.x - mean.x) * weight;
  mean.y += (target.y - mean.y) * weight;
  mean.z += (target.z - mean.z) * weight;
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getLength({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getDistance(a: Vector, b: Vector): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}
