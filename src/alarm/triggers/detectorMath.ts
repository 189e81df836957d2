import type { AccelerometerSample } from '../../platform/sensors';

/** A longer gap between samples counts as this, so two isolated spikes cannot fire. */
const MAX_STEP_MS = 100;

/** In m/s², like every acceleration in the detectors. */
export type Vector = Record<'x' | 'y' | 'z', number>;

/**
 * The timer returns the time since the previous sample. It returns 0 for the first sample and
 * for one whose timestamp does not advance, and NaN for one with a value that is not finite.
 */
export function createStepTimer(): (sample: AccelerometerSample) => number {
  let previousMs = Infinity;
  return ({ timestampMs, x, y, z }) => {
    if (!Number.isFinite(timestampMs + x + y + z)) {
      return NaN;
    }
    const stepMs = Math.min(Math.max(timestampMs - previousMs, 0), MAX_STEP_MS);
    previousMs = timestampMs;
    return stepMs;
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

export function getDistance(a: Vector, b: Vector): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);
}
