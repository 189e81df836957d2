import type { Clock } from '../platform/Clock';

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
