import type { CancelTimer, Clock } from '../platform/Clock';

interface Debouncer {
  setCondition(isMet: boolean): void;
}

/** Calls `callback` once a condition has been met for `durationMs` without a break. */
export function createDebouncer(
  clock: Clock,
  durationMs: number,
  callback: () => void,
): Debouncer {
  let cancelTimer: CancelTimer | undefined;
  return {
    setCondition(isMet) {
      if (!isMet) {
        cancelTimer?.();
        cancelTimer = undefined;
      } else if (durationMs === 0) {
        callback();
      } else {
        cancelTimer ??= clock.startTimer(durationMs, callback);
      }
    },
  };
}
