import { STANDARD_GRAVITY } from '../../src/alarm/triggers/motionDetector';
import type { AccelerometerSample } from '../../src/platform/sensors';
import {
  createKnock,
  createNoise,
  getSineValue,
  NO_ACCELERATION,
} from '../signals/basicSignals';

export type Movement =
  'resting' | 'lifted' | 'walking' | 'carriedLevel' | 'layingDown' | 'riding';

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
  /** The time that `layingDown` takes. */
  layDownDurationMs: number;
  /** Time since the latest knock on the surface; null when it has decayed. */
  knockElapsedMs: number | null;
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
const LAY_DOWN_START_DEGREES = 50;
const KNOCK = createKnock(0);
const ROAD_VIBRATION = createNoise(0.5);

export const KNOCK_DURATION_MS = 2000;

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

function getPose({
  movement,
  elapsedMs,
  layDownDurationMs,
}: SampleOptions): Pose {
  switch (movement) {
    case 'resting':
    case 'riding':
      return { tiltDegrees: 0, upwardAcceleration: 0 };
    case 'lifted':
      return getLiftedPose(elapsedMs);
    case 'walking':
      return {
        tiltDegrees: 80 + 20 * getSineValue(STEP_HZ / 2, elapsedMs),
        upwardAcceleration: 4.5 * getSineValue(STEP_HZ, elapsedMs),
      };
    case 'carriedLevel':
      // A circle whose radius is below the motion threshold of sensitivity 9.
      return {
        tiltDegrees: 3 * getSineValue(STEP_HZ, elapsedMs + 250 / STEP_HZ),
        upwardAcceleration: 0.5 * getSineValue(STEP_HZ, elapsedMs),
      };
    case 'layingDown':
      return {
        tiltDegrees:
          LAY_DOWN_START_DEGREES * (1 - elapsedMs / layDownDurationMs),
        upwardAcceleration: 0,
      };
  }
}

/** Deterministic, so a failing test fails the same way on every run. */
export function createSample(options: SampleOptions): AccelerometerSample {
  const { timestampMs, movement, knockElapsedMs, isVibrating } = options;
  const { tiltDegrees, upwardAcceleration } = getPose(options);
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  const magnitude = STANDARD_GRAVITY + upwardAcceleration;
  // The motor's eccentric mass rotates in the plane of the screen.
  const amplitude = isVibrating ? VIBRATION_AMPLITUDE : NOISE_AMPLITUDE;
  const phase = (2 * Math.PI * VIBRATION_HZ * timestampMs) / 1000;
  const knock =
    knockElapsedMs === null ? NO_ACCELERATION : KNOCK(knockElapsedMs);
  const road =
    movement === 'riding' ? ROAD_VIBRATION(timestampMs) : NO_ACCELERATION;
  return {
    timestampMs,
    x: amplitude * Math.cos(phase) + knock.x + road.x,
    y:
      amplitude * Math.sin(phase) +
      magnitude * Math.sin(tiltRadians) +
      knock.y +
      road.y,
    z: magnitude * Math.cos(tiltRadians) + knock.z + road.z,
  };
}
