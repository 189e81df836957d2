import type { Vector } from '../../src/alarm/triggers/sampleMath';
import { createKnock, getSineValue, NO_ACCELERATION } from './basicSignals';
import type { Signal } from './signal';

/** Each takes the elapsed fraction of the duration, and returns a fraction of the amplitude. */
const ENVELOPES: ((fraction: number) => number)[] = [
  fraction => Math.exp(-3 * fraction),
  fraction => Math.max(0, 1 - fraction),
];
/** In m/s². Stronger ones meet the motion trigger's own rule at medium sensitivity. */
const AMPLITUDES = [0.5, 1, 2.5];

interface OscillationOptions {
  startMs: number;
  durationMs: number;
  frequenciesHz: number[];
  direction: Vector;
}

function createDampedOscillations({
  startMs,
  durationMs,
  frequenciesHz,
  direction: { x, y, z },
}: OscillationOptions): Signal[] {
  return ENVELOPES.flatMap(getEnvelope =>
    AMPLITUDES.flatMap(amplitude =>
      frequenciesHz.map(frequencyHz => (timeMs: number) => {
        const elapsedMs = Math.max(0, timeMs - startMs);
        const value =
          amplitude *
          getEnvelope(elapsedMs / durationMs) *
          getSineValue(frequencyHz, elapsedMs);
        return { x: x * value, y: y * value, z: z * value };
      }),
    ),
  );
}

/** Someone sits down on the bed, and the bounce decays within `durationMs`. */
export function createMattressBounces(
  startMs: number,
  durationMs: number,
): Signal[] {
  return createDampedOscillations({
    startMs,
    durationMs,
    frequenciesHz: [1.5, 2, 3, 5],
    direction: { x: 0.3, y: 0.2, z: 1 },
  });
}

/** A desk that is bumped from the side and sways for 1 s. */
export function createDeskBumps(startMs: number): Signal[] {
  return createDampedOscillations({
    startMs,
    durationMs: 1000,
    frequenciesHz: [4, 6, 9, 14],
    direction: { x: 1, y: 0.4, z: 0.3 },
  });
}

/** Knocks on the table that repeat every `intervalMs`. */
export function createRepeatedKnock(
  startMs: number,
  intervalMs: number,
): Signal {
  const knock = createKnock(0);
  return timeMs =>
    timeMs < startMs ? NO_ACCELERATION : knock((timeMs - startMs) % intervalMs);
}
