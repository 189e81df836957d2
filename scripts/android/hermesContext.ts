import { createContext, runInContext, type Context } from 'node:vm';

/**
 * Built-ins that V8 has and the Hermes of React Native 0.86 lacks. A new
 * context has none of Node's own globals, such as `crypto` or `TextDecoder`.
 */
const MISSING_BUILT_INS = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Atomics',
  'FinalizationRegistry',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Iterator',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly',
];

/** React Native's console passes 2 for `warn` and 3 for `error`. */
const WARNING_LOG_LEVEL = 2;

/**
 * Returns a context with the globals that React Native installs before it runs
 * a bundle. `reportError` receives each uncaught error and logged warning.
 */
export function createHermesContext(
  nativeGlobals: object,
  reportError: (error: unknown) => void,
): Context {
  const context = createContext({
    ...nativeGlobals,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$handleException(error: unknown) {
      reportError(error);
      return true;
    },
    nativeLoggingHook(message: string, level: number) {
      if (level >= WARNING_LOG_LEVEL) {
        reportError(message);
      }
    },
    // These timers never fire while no activity is resumed.
    setTimeout: () => 0,
    clearTimeout: () => {},
    setInterval: () => 0,
    clearInterval: () => {},
    requestAnimationFrame: () => 0,
    cancelAnimationFrame: () => {},
  });
  for (const name of MISSING_BUILT_INS) {
    runInContext(`delete globalThis.${name}`, context);
  }
  return context;
}
