import { subscribeIsolated } from '../../async/runIsolated';
import { createDebouncer } from '../../async/timers';
import type { Effect, EngineContext } from '../engine/EngineContext';

const FAR_DURATION_MS = 1000;

/** Runs from Countdown onward, because each entry into Armed needs the current reading. */
export function createPocketMonitor({
  platform,
  stores,
  readings,
  dispatch,
}: EngineContext): Effect {
  let latestReading: boolean | null = null;
  const farDebouncer = createDebouncer(platform.clock, FAR_DURATION_MS, () => {
    if (stores.armState.getState().activeTriggers.includes('pocket')) {
      dispatch({ type: 'triggerFired', trigger: 'pocket' });
    }
  });

  function handleReading(isNear: boolean): void {
    const isFirstReading = latestReading === null;
    latestReading = isNear;
    readings.isProximityNear = isNear;
    farDebouncer.setCondition(!isNear);
    if (isNear) {
      dispatch({ type: 'pocketEntered', isFirstReading });
    }
  }

  return {
    name: 'pocket monitor',

    isNeeded: ({ state, settings }) =>
      state !== 'Disarmed' &&
      settings.triggers.pocket &&
      platform.proximitySensor.isAvailable(),
    startEffect() {
      const unsubscribe = subscribeIsolated(
        platform.errorLog,
        platform.proximitySensor,
        handleReading,
      );
      return () => {
        unsubscribe();
        farDebouncer.setCondition(false);
        latestReading = null;
        readings.isProximityNear = false;
      };
    },
  };
}
