import { createDebouncer } from '../../async/timers';
import { TRIGGERS } from '../../types/alarm';
import { subscribeToDeviceState } from '../deviceState';
import type { Effect, EngineContext } from '../engine/EngineContext';
import { TRIGGER_DEFINITIONS } from './triggerDefinitions';

/**
 * Refreshes the engine at each change of the device state, and fires the charger, SIM,
 * earphones and Airplane triggers. After another trigger they can still rename the event.
 */
export function createDeviceStateMonitor({
  platform,
  dispatch,
}: EngineContext): Effect {
  const checks = TRIGGERS.flatMap(trigger =>
    TRIGGER_DEFINITIONS[trigger].deviceChanges.map(
      ({ debounceMs, hasChanged }) => ({
        trigger,
        hasChanged,
        debouncer: createDebouncer(platform.clock, debounceMs, () =>
          dispatch({ type: 'triggerFired', trigger, debounceMs }),
        ),
      }),
    ),
  );
  return {
    name: 'device state monitor',
    isNeeded: ({ state }) => state !== 'Disarmed',
    startEffect() {
      const unsubscribe = subscribeToDeviceState(platform, () =>
        dispatch({ type: 'refreshRequested' }),
      );
      return () => {
        unsubscribe();
        checks.forEach(({ debouncer }) => debouncer.setCondition(false));
      };
    },
    updateEffect({ activeTriggers, baseline }) {
      // The state in an event can be older than the baseline.
      const device = platform.deviceMonitor.getState();
      for (const { trigger, hasChanged, debouncer } of checks) {
        debouncer.setCondition(
          activeTriggers.includes(trigger) && hasChanged(device, baseline),
        );
      }
    },
  };
}
