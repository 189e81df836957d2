import { getSineValue, NO_ACCELERATION } from './basicSignals';
import type { Signal } from './signal';

const AMPLITUDE_X = 14;
const AMPLITUDE_Y = 8;
const DRIFT_CYCLES_PER_SECOND = 0.3;

/** 120 to 250 Hz, including the multiples of 50 Hz, which sampling aliases to 0 Hz. */
const MOTOR_FREQUENCIES_HZ = Array.from(
  { length: 66 },
  (_, index) => 120 + 2 * index,
);
const RING_PATTERNS = [
  { onMs: Infinity, offMs: 0 },
  { onMs: 1000, offMs: 1000 },
  { onMs: 400, offMs: 200 },
];

interface MotorOptions {
  frequencyHz: number;
  /** Peak deviation from `frequencyHz`. */
  driftHz: number;
  startMs: number;
  onMs?: number;
  offMs?: number;
}

/** An eccentric rotating mass: oscillations on x and y, a quarter period apart. */
export function createMotorVibration({
  frequencyHz,
  driftHz,
  startMs,
  onMs = Infinity,
  offMs = 0,
}: MotorOptions): Signal {
  return timeMs => {
    if (timeMs < startMs || (timeMs - startMs) % (onMs + offMs) >= onMs) {
      return NO_ACCELERATION;
    }
    const driftPhase =
      (driftHz / DRIFT_CYCLES_PER_SECOND) *
      getSineValue(DRIFT_CYCLES_PER_SECOND, timeMs);
    const phase = (2 * Math.PI * frequencyHz * timeMs) / 1000 + driftPhase;
    return {
      x: AMPLITUDE_X * Math.cos(phase),
      y: AMPLITUDE_Y * Math.sin(phase),
      z: 0,
    };
  };
}

/** Returns one vibration per motor frequency, with drifts of 1 to 4 Hz. */
export function createMotorSweep(
  timing: Omit<MotorOptions, 'frequencyHz' | 'driftHz'>,
): Signal[] {
  return MOTOR_FREQUENCIES_HZ.map((frequencyHz, index) =>
    createMotorVibration({ ...timing, frequencyHz, driftHz: 1 + (index % 4) }),
  );
}

/** Returns every motor frequency in every ring pattern. */
export function createCallVibrations(startMs: number): Signal[] {
  return RING_PATTERNS.flatMap(pattern =>
    createMotorSweep({ ...pattern, startMs }),
  );
}
