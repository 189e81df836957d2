import type { FakeClock } from '../fakes/FakeClock';

const TICK_INTERVAL_MS = 20;
/** Bounds the work after the computer has been asleep. */
const MAX_TICK_MS = 120_000;

export function followRealTime(clock: FakeClock): void {
  let previousTimeMs = Math.round(performance.now());
  setInterval(() => {
    const elapsedMs = Math.round(performance.now()) - previousTimeMs;
    previousTimeMs += elapsedMs;
    clock.advanceTimeMs(Math.min(elapsedMs, MAX_TICK_MS));
  }, TICK_INTERVAL_MS);
}
