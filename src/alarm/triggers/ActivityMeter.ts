import {
  getDistance,
  getDotProduct,
  getLength,
  moveToward,
  type Vector,
} from './sampleMath';

// Accelerations are in m/s².
/** The band between these two low-pass filters holds the movement of a hand. */
const FAST_TIME_CONSTANT_MS = 60;
const SLOW_TIME_CONSTANT_MS = 400;
const SMOOTHING_TIME_CONSTANT_MS = 200;

const QUIET_SWAY = 0.035;
/** White noise adds this fraction of its jitter to the sway. */
const NOISE_SWAY_PER_JITTER = 0.22;
/** The noisiest sensors, with 0.18 m/s² per axis, have a jitter of 0.41. */
const MAX_NOISE_JITTER = 0.55;

/** The end of this interval decides whether the surface starts as still. */
export const METER_WARM_UP_MS = 1000;
/** A pickup takes 8 s to count as a vibrating surface, and a ride takes as long to end. */
const SURFACE_TIME_CONSTANT_MS = 12_000;
const MAX_STILL_ACTIVE_FRACTION = 0.5;

/** Measures how the phone moves, and whether it has been lying on a still surface. */
export class ActivityMeter {
  /** Length of the band-passed acceleration. */
  sway = 0;
  /** The lesser of the sway along gravity, which a vehicle lacks, and along z, which a motor lacks. */
  liftSway = 0;
  /** Distance between consecutive samples. Noise and vibration have more jitter than sway. */
  jitter = 0;
  elapsedMs = 0;
  private activeFraction = 0;
  private readonly previous = { x: 0, y: 0, z: 0 };
  private readonly fast = { x: 0, y: 0, z: 0 };
  private readonly slow = { x: 0, y: 0, z: 0 };

  /** `stepMs` must be positive. */
  addSample(sample: Vector, stepMs: number): void {
    const { fast, slow } = this;
    moveToward(fast, sample, this.getWeight(stepMs, FAST_TIME_CONSTANT_MS));
    moveToward(slow, sample, this.getWeight(stepMs, SLOW_TIME_CONSTANT_MS));
    const gravity = getLength(slow);
    const vertical =
      gravity > 0 ? getDotProduct(fast, slow) / gravity - gravity : 0;
    const lift = Math.min(Math.abs(vertical), Math.abs(fast.z - slow.z));
    const jump = this.elapsedMs > 0 ? getDistance(sample, this.previous) : 0;

    const weight = this.getWeight(stepMs, SMOOTHING_TIME_CONSTANT_MS);
    this.sway += (getDistance(fast, slow) - this.sway) * weight;
    this.liftSway += (lift - this.liftSway) * weight;
    this.jitter += (jump - this.jitter) * weight;

    this.updateSurface(stepMs);
    moveToward(this.previous, sample, 1);
    this.elapsedMs += stepMs;
  }

  /** True when the phone was quiet for most of the recent past, even if it is moving now. */
  isSurfaceStill(): boolean {
    return this.activeFraction < MAX_STILL_ACTIVE_FRACTION;
  }

  markSurfaceVibrating(): void {
    this.activeFraction = 1;
  }

  private updateSurface(stepMs: number): void {
    const isQuiet =
      this.jitter < MAX_NOISE_JITTER &&
      this.sway < QUIET_SWAY + NOISE_SWAY_PER_JITTER * this.jitter;
    const timeConstantMs =
      this.elapsedMs < METER_WARM_UP_MS
        ? SMOOTHING_TIME_CONSTANT_MS
        : SURFACE_TIME_CONSTANT_MS;
    // Early quiet samples weigh more, so the touch that put the phone down soon decays.
    const weight = isQuiet
      ? this.getWeight(stepMs, timeConstantMs)
      : stepMs / timeConstantMs;
    this.activeFraction += ((isQuiet ? 0 : 1) - this.activeFraction) * weight;
  }

  /** Each filter starts as a plain mean, so it has no bias from an initial value. */
  private getWeight(stepMs: number, timeConstantMs: number): number {
    return stepMs / (stepMs + Math.min(timeConstantMs, this.elapsedMs));
  }
}
