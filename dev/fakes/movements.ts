import { STANDARD_GRAVITY } from '../../src/alarm/triggers/motionDetector';
import type { AccelerometerSample } from '../../src/platform/sensors';
import { getSineValue } from '../signals/basicSignals';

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
const NOISE_AMPLITUDE = 0.02;
const VIBRATION_AMPLITUDE = 4;
const VIBRATION_HZ = 173;
const PICKUP_DURATION_MS = 600;
const PICKUP_HZ = 1000 / PICKUP_DURATION_MS;
const HAND_SWAY_HZ = 0.4;
const STEP_HZ = 1.85;

function getLiftedPose(elapsedMs: number): Pose {
  if (elapsedMs < PICKUP_DURATION_MS) {
    return {
      tiltDegrees: 55 * getSineValue(PICKUP_HZ / 4, elapsedMs),
      upwardAcceleration: 3 * getSineValue(PICKUP_HZ, elapsedMs),
    };
  }
  const heldMs = elapsedMs - PICKUP_DURATION_MS;
  return {
    tiltDegrees: 55 + 25 * getSineValue(HAND_SWAY_HZ, heldMs),
    upwardAcceleration: 0.6 * getSineValue(3 * HAND_SWAY_HZ, heldMs),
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
        tiltDegrees: 80 + 20 * getSineValue(STEP_HZ / 2, elapsedMs),
        upwardAcceleration: 4.5 * getSineValue(STEP_HZ, elapsedMs),
      };
  }
}

/** Deterministic, so a failing test fails the same way on every run. */
export function createSample(options: SampleOptions): AccelerometerSample {
  const { timestampMs, movement, elapsedMs, isVibrating } = options;
  const { tiltDegrees, upwardAcceleration } = getPose(movement, elapsedMs);
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  const magnitude = STANDARD_GRAVITY + upwardAcceleration;
  // The motor's eccentric mass rotates in the plane of the screen.
  const amplitude = isVibrating ? VIBRATION_AMPLITUDE : NOISE_AMPLITUDE;
  const phase = (2 * Math.PI * VIBRATION_HZ * timestampMs) / 1000;
  return {
    timestampMs,
    x: amplitude * Math.cos(phase),
    y: amplitude * Math.sin(phase) + magnitude * Math.sin(tiltRadians),
    z: magnitude * Math.cos(tiltRadians),
  };
}
