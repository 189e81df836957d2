import type { ErrorLog } from '../system';

/** Writes to logcat under the ReactNativeJS tag, in release builds too. */
export function createAndroidErrorLog(): ErrorLog {
  return {
    logError: (operation, error) => console.warn(`${operation} failed:`, error),
  };
}
