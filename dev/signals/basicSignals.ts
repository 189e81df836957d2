import { STANDARD_GRAVITY } from '../../src/alarm/triggers/motionDetector';
import type { Vector } from '../../src/alarm/triggers/sampleMath';
import type { AccelerometerSample } from '../../src/platform/sensors';
import { addSignal, sampleSignal, type Signal } from './signal';

export const NO_ACCELERATION: Vector = { x: 0, y: 0, z: 0 };

/** Gravity on a phone that rests with its top edge raised by `angleDegrees`. */
export function getGravity(angleDegrees = 0): Vector {
  const angle = (angleDegrees * Math.PI) / 180;
  return {
    x: 0,
    y: STANDARD_GRAVITY * Math.sin(angle),
    z: STANDARD_GRAVITY * Math.cos(angle),
  };
}

export function getSineValue(frequencyHz: number, timeMs: number): number {
  return Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
}

/** Gravity during a tilt at constant speed. The other signals exclude gravity. */
export function createTilt(tilt: {
  startMs: number;
  durationMs: number;
  angleDegrees: number;
}): Signal {
  return timeMs => {
    const progress = (timeMs - tilt.startMs) / tilt.durationMs;
    return getGravity(tilt.angleDegrees * Math.min(1, Math.max(0, progress)));
  };
}

/** Constant acceleration along one axis. */
export function createPulse(pulse: {
  startMs: number;
  durationMs: number;
  axis: keyof Vector;
  amplitudeG: number;
}): Signal {
  return timeMs =>
    timeMs >= pulse.startMs && timeMs < pulse.startMs + pulse.durationMs
      ? {
          ...NO_ACCELERATION,
          [pulse.axis]: pulse.amplitudeG * STANDARD_GRAVITY,
        }
      : NO_ACCELERATION;
}

/** A 3 g impact on a table that resonates at 23 Hz. */
export function createKnock(startMs: number): Signal {
  return timeMs => {
    const elapsedMs = timeMs - startMs;
    const amplitude = elapsedMs < 0 ? 0 : 30 * Math.exp(-elapsedMs / 200);
    const value = amplitude * getSineValue(23, elapsedMs);
    return { x: value / 3, y: value / 4, z: value };
  };
}

/** Unrelated frequencies on the three axes: sensor noise at 0.05 m/s², a road at 0.5. */
export function createNoise(amplitude: number): Signal {
  return timeMs => ({
    x: amplitude * getSineValue(61.3, timeMs),
    y: amplitude * getSineValue(83.9, timeMs),
    z: amplitude * getSineValue(131.7, timeMs),
  });
}

/** Gaussian noise of `standardDeviation` on each axis. Its values depend on `seed`, not on time. */
export function createWhiteNoise(standardDeviation: number, seed = 0): Signal {
  let state = seed;
  function getUniformValue(): number {
    // A linear congruential generator, whose products stay below 2 ** 53.
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return state / 2 ** 32;
  }
  const getNormalValue = (): number =>
    standardDeviation *
    Math.sqrt(-2 * Math.log(1 - getUniformValue())) *
    Math.cos(2 * Math.PI * getUniformValue());
  return () => ({
    x: getNormalValue(),
    y: getNormalValue(),
    z: getNormalValue(),
  });
}

/** A phone flat on a still table, with sensor noise. */
export function createRestSamples(
  durationMs = 8000,
  sampleRateHz?: number,
): AccelerometerSample[] {
  return addSignal(
    sampleSignal(() => getGravity(), durationMs, sampleRateHz),
    createNoise(0.05),
  );
}
