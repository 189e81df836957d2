import type { AccelerometerSample } from '../../src/platform/Accelerometer';

export type Movement = 'resting' | 'lifted' | 'walking';

interface Pose {
  /** 0 is flat on a table, 90 is upright. */
  tiltDegrees: number;
  /** In m/s², without gravity. */
  upwardAcceleration: number;
}

interface SampleOptions {
  timestampMs: number;
  movement: Movement;
  /** Time since `movement` began. */
  elapsedMs: number;
  isVibrating: boolean;
}

// Accelerations are in m/s².
const GRAVITY = 9.81;
const NOISE_AMPLITUDE = 0.02;
const VIBRATION_AMPLITUDE = 4;
const VIBRATION_PERIOD_MS = 5.7;
const PICKUP_DURATION_MS = 600;
const HAND_SWAY_PERIOD_MS = 2600;
const STEP_PERIOD_MS = 540;

function getSineValue(timeMs: number, periodMs: number): number {
  return Math.sin((2 * Math.PI * timeMs) / periodMs);
}

function getLiftedPose(elapsedMs: number): Pose {
  if (elapsedMs < PICKUP_DURATION_MS) {
    return {
      tiltDegrees: 55 * getSineValue(elapsedMs, 4 * PICKUP_DURATION_MS),
      upwardAcceleration: 3 * getSineValue(elapsedMs, PICKUP_DURATION_MS),
    };
  }
  const heldMs = elapsedMs - PICKUP_DURATION_MS;
  return {
    tiltDegrees: 55 + 25 * getSineValue(heldMs, HAND_SWAY_PERIOD_MS),
    upwardAcceleration: 0.6 * getSineValue(heldMs, HAND_SWAY_PERIOD_MS / 3),
  };
}

function getPose(movement: Movement, elapsedMs: number): Pose {
  switch (movement) {
    case 'resting':
      return { tiltDegrees: 0, upwardAcceleration: 0 };
    case 'lifted':
      return getLiftedPose(elapsedMs);
    case 'walking':
      return {
        tiltDegrees: 80 + 20 * getSineValue(elapsedMs, 2 * STEP_PERIOD_MS),
        upwardAcceleration: 4.5 * getSineValue(elapsedMs, STEP_PERIOD_MS),
      };
  }
}

/** Deterministic, so a failing test fails the same way on every run. */
export function createSample(options: SampleOptions): AccelerometerSample {
  const { timestampMs, movement, elapsedMs, isVibrating } = options;
  const { tiltDegrees, upwardAcceleration } = getPose(movement, elapsedMs);
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  const magnitude = GRAVITY + upwardAcceleration;
  // The motor's eccentric mass rotates in the plane of the screen.
  const amplitude = isVibrating ? VIBRATION_AMPLITUDE : NOISE_AMPLITUDE;
  const phase = (2 * Math.PI * timestampMs) / VIBRATION_PERIOD_MS;
  return {
    timestampMs,
    x: amplitude * Math.cos(phase),
    y: amplitude * Math.sin(phase) + magnitude * Math.sin(tiltRadians),
    z: magnitude * Math.cos(tiltRadians),
  };
}
