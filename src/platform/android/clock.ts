import type { Clock } from '../time';
import type { Spec } from './specs/NativeClock';

/** Android truncates its timer clock and its monotonic clock to milliseconds separately. */
const TRUNCATION_MARGIN_MS = 1;

export function createAndroidClock(nativeModule: Spec): Clock {
  const callbacksByTimerId = new Map<number, () => void>();
  let nextTimerId = 1;

  nativeModule.onTimerExpired(timerId => {
    const callback = callbacksByTimerId.get(timerId);
    callbacksByTimerId.delete(timerId);
    callback?.();
  });

  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => nativeModule.getMonotonicTimeMs(),
    getBootCount: () => nativeModule.getBootCount(),
    getUtcOffsetMs: wallTimeMs => nativeModule.getUtcOffsetMs(wallTimeMs),
    startTimer(delayMs, callback) {
      const timerId = nextTimerId++;
      callbacksByTimerId.set(timerId, callback);
      nativeModule.startTimer(
        timerId,
        Math.ceil(delayMs) + TRUNCATION_MARGIN_MS,
      );
      return () => {
        if (callbacksByTimerId.delete(timerId)) {
          nativeModule.cancelTimer(timerId);
        }
      };
    },
  };
}
