import type { Effect } from '../effectRunner';
import type { EngineContext } from '../EngineContext';
import { createDebouncer } from './debouncer';

const FAR_DURATION_MS = 1000;

export interface PocketMonitor extends Effect {
  /** The latest reading; false while the sensor is off. */
  isProximityNear(): boolean;
}

/** Runs from Countdown onward, because each entry into Armed needs the current reading. */
export function createPocketMonitor({
  platform,
  stores,
  dispatch,
}: EngineContext): PocketMonitor {
  let isProximityNear = false;
  const farDebouncer = createDebouncer(platform.clock, FAR_DURATION_MS, () => {
    if (stores.armState.getState().activeTriggers.includes('pocket')) {
      dispatch({ type: 'triggerFired', trigger: 'pocket' });
    }
  });
  return {
    name: 'pocket monitor',
    isProximityNear: () => isProximityNear,
    isNeeded: ({ state, settings }) =>
      state !== 'Disarmed' &&
      settings.triggers.pocket &&
      platform.proximitySensor.isAvailable(),
    startEffect() {
      const unsubscribe = platform.proximitySensor.subscribe(isNear => {
        isProximityNear = isNear;
        farDebouncer.setCondition(!isNear);
        if (isNear) {
          dispatch({ type: 'pocketEntered' });
        }
      });
      return () => {
        unsubscribe();
        farDebouncer.setCondition(false);
        isProximityNear = false;
      };
    },
  };
}
