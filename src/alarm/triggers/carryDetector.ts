import type { AccelerometerSample } from '../../platform/sensors';
import { ActivityMeter } from './ActivityMeter';
import { createStepTimer } from './sampleMath';

// Accelerations are in m/s². docs/performance.md explains the rules and their limits.
const MIN_SWAY = 0.22;
const MIN_LIFT_SWAY = 0.06;
/** Knocks, typing and motors stay below this, however strong they are. */
const MIN_SWAY_PER_JITTER = 0.3;

/** Longer than a desk bump and than a mattress that bounces for 1 s. */
const MIN_DURATION_MS = 1500;
const MIN_DURATION_SENSITIVITY = 5;
const EXTRA_DURATION_PER_LEVEL_MS = 500;

interface CarryDetector {
  /** Returns true while a carry is detected. */
  addSample(sample: AccelerometerSample): boolean;
  /** The fraction of the required duration for which the phone has been moving. */
  getProgress(): number;
}

/** Detects sustained hand movement that starts from a still surface. */
export function createCarryDetector(sensitivity: number): CarryDetector {
  const extraLevelCount = Math.max(0, MIN_DURATION_SENSITIVITY - sensitivity);
  const durationMs =
    MIN_DURATION_MS + EXTRA_DURATION_PER_LEVEL_MS * extraLevelCount;
  const getStepMs = createStepTimer();
  const meter = new ActivityMeter();
  let carriedMs = 0;

  function addSample(sample: AccelerometerSample): boolean {
    const stepMs = getStepMs(sample);
    if (!stepMs) {
      return false;
    }
    meter.addSample(sample, stepMs);
    const isCarried =
      meter.sway > MIN_SWAY &&
      meter.liftSway > MIN_LIFT_SWAY &&
      meter.sway > MIN_SWAY_PER_JITTER * meter.jitter &&
      meter.isSurfaceStill();
    // A pause counts down instead of restarting, because a steady hand has quiet moments.
    carriedMs = Math.max(0, carriedMs + (isCarried ? stepMs : -stepMs));
    return carriedMs >= durationMs;
  }

  return { addSample, getProgress: () => carriedMs / durationMs };
}
