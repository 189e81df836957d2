import type { PlatformServices } from '../platform/PlatformServices';
import type { CancelTimer, Clock } from '../platform/time';
import { runIsolatedAsync } from './runIsolated';

interface Debouncer {
  setCondition(isMet: boolean): void;
}

/** Calls `callback` once a condition has been met for `durationMs` without a break. */
export function createDebouncer(
  clock: Clock,
  durationMs: number,
  callback: () => void,
): Debouncer {
  let wasMet = false;
  let cancelTimer: CancelTimer | undefined;
  return {
    setCondition(isMet) {
      if (isMet === wasMet) {
        return;
      }
      wasMet = isMet;
      if (!isMet) {
        cancelTimer?.();
      } else if (durationMs === 0) {
        callback();
      } else {
        cancelTimer = clock.startTimer(durationMs, callback);
      }
    },
  };
}

/** Runs `task` now and then every `intervalMs`. A failed run is logged as `operation`. */
export function startPeriodicTask(
  { clock, errorLog }: Pick<PlatformServices, 'clock' | 'errorLog'>,
  operation: string,
  intervalMs: number,
  task: () => Promise<unknown> | void,
): CancelTimer {
  let cancelTimer: CancelTimer;
  function runTask(): void {
    cancelTimer = clock.startTimer(intervalMs, runTask);
    runIsolatedAsync(errorLog, operation, task);
  }
  runTask();
  return () => cancelTimer();
}

/** Settles as `promise` does, or rejects once `timeoutMs` has elapsed. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () =>
      reject(new Error(`Timed out after ${timeoutMs} ms`)),
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
