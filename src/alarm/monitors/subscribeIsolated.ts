import { runIsolated } from '../../async/runIsolated';
import type { ErrorLog } from '../../platform/ErrorLog';
import type { Unsubscribe } from '../../platform/Unsubscribe';

/**
 * Logs what `listener` throws, and never calls it after unsubscribing:
 * React Native still delivers the events that it had queued by then.
 */
export function subscribeIsolated<Value>(
  errorLog: ErrorLog,
  source: { subscribe(listener: (value: Value) => void): Unsubscribe },
  listener: (value: Value) => void,
): Unsubscribe {
  let isSubscribed = true;
  const unsubscribe = source.subscribe(value => {
    if (isSubscribed) {
      runIsolated(errorLog, 'handle device event', () => listener(value));
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
