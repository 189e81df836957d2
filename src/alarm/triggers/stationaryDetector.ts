import type { AccelerometerSample } from '../../platform/sensors';
import { createStepTimer, getDistance } from './sampleMath';

// Accelerations are in m/s². docs/performance.md explains the rules and their limits.
/** Ten samples at 50 Hz. */
const SMOOTHING_MS = 190;
/** The spreads are for 1 s. A vehicle drifts, so they grow with the root of the duration. */
const QUIET_SPREAD = 0.04;
/** Noise and vibration add up to this fraction of their jitter to the spread. A hand adds more. */
const SPREAD_PER_JITTER = 0.22;
/** Keeps a walk from passing when impacts or a motor raise the jitter. */
const MAX_SPREAD = 0.22;
/** A motor shakes the phone strongly, but only in the screen's plane. */
const MIN_MOTOR_SHAKE = 2;
const MAX_MOTOR_Z_SPREAD = 0.1;

/** A hand can hold a phone steady for a second, but rarely face up, this quietly or this long. */
const MIN_FACE_UP_Z = 9.2;
const MAX_QUIET_SHAKE = 0.07;
const HAND_HOLD_MS = 3000;

interface StationaryDetector {
  /** Returns true while the last `durationMs` were stationary, or 3 s for a phone that may be in a hand. */
  addSample(sample: AccelerometerSample): boolean;
  /** The samples of that interval. */
  getSamples(): AccelerometerSample[];
}

/**
 * Tests whether the smoothed samples spread no further than noise and vibration explain.
 * It uses windows instead of filters, so that nothing before the interval delays the result.
 */
export function createStationaryDetector(
  durationMs: number,
): StationaryDetector {
  const durationFactor = Math.sqrt(durationMs / 1000);
  const getStepMs = createStepTimer();
  const entries: { sample: AccelerometerSample; timeMs: number }[] = [];
  const jumps = new MovingWindow(durationMs - SMOOTHING_MS);
  const zValues = new MovingWindow(durationMs);
  const getVarianceX = createSmoothedVariance(durationMs);
  const getVarianceY = createSmoothedVariance(durationMs);
  const getVarianceZ = createSmoothedVariance(durationMs);
  let timeMs = 0;
  let steadyStartMs = 0;

  function addSample(sample: AccelerometerSample): boolean {
    const stepMs = getStepMs(sample);
    if (stepMs === null) {
      return false;
    }
    timeMs += stepMs;
    const previous = entries[entries.length - 1]?.sample ?? sample;
    entries.push({ sample, timeMs });
    while (entries[1]?.timeMs <= timeMs - durationMs) {
      entries.shift();
    }

    jumps.addValue(getDistance(sample, previous), timeMs);
    zValues.addValue(sample.z, timeMs);
    const jitter = jumps.getMean();
    const varianceZ = getVarianceZ(sample.z, timeMs);
    const spread = Math.sqrt(
      getVarianceX(sample.x, timeMs) +
        getVarianceY(sample.y, timeMs) +
        varianceZ,
    );
    const maxSpread =
      durationFactor *
      Math.min(QUIET_SPREAD + SPREAD_PER_JITTER * jitter, MAX_SPREAD);
    const isMotorAlone =
      spread + jitter > MIN_MOTOR_SHAKE &&
      Math.sqrt(varianceZ) < MAX_MOTOR_Z_SPREAD;
    if (timeMs < durationMs || !(spread < maxSpread || isMotorAlone)) {
      steadyStartMs = Math.max(0, timeMs - durationMs);
      return false;
    }
    return (
      zValues.getMean() > MIN_FACE_UP_Z ||
      spread + jitter < MAX_QUIET_SHAKE ||
      timeMs - steadyStartMs >= HAND_HOLD_MS
    );
  }

  return { addSample, getSamples: () => entries.map(entry => entry.sample) };
}

/** The function takes every value of one axis. Its result depends on the last `durationMs` only. */
function createSmoothedVariance(
  durationMs: number,
): (value: number, timeMs: number) => number {
  const values = new MovingWindow(SMOOTHING_MS);
  const means = new MovingWindow(durationMs - SMOOTHING_MS);
  return (value, timeMs) => {
    values.addValue(value, timeMs);
    means.addValue(values.getMean(), timeMs);
    return means.getVariance();
  };
}

/** Statistics of the values of the last `durationMs`, in constant time per value. */
class MovingWindow {
  private readonly entries: { value: number; timeMs: number }[] = [];
  private sum = 0;
  private squareSum = 0;

  constructor(private readonly durationMs: number) {}

  addValue(value: number, timeMs: number): void {
    this.entries.push({ value, timeMs });
    this.sum += value;
    this.squareSum += value * value;
    while (this.entries[0].timeMs < timeMs - this.durationMs) {
      const oldestValue = this.entries[0].value;
      this.entries.shift();
      this.sum -= oldestValue;
      this.squareSum -= oldestValue * oldestValue;
    }
  }

  getMean(): number {
    return this.sum / this.entries.length;
  }

  getVariance(): number {
    // Rounding can make the difference negative for constant values.
    return Math.max(
      0,
      this.squareSum / this.entries.length - this.getMean() ** 2,
    );
  }
}
