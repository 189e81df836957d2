import { createDebouncer } from '../../async/timers';
import type { DeviceState } from '../../platform/device';
import { subscribeToDeviceState } from '../deviceState';
import type { Effect, EngineContext } from '../engine/EngineContext';
import { isMonitoring } from '../stateMachine/statePredicates';
import { TRIGGER_DEFINITIONS } from './triggerDefinitions';

/** The charger, SIM, earphones and Airplane triggers. In Grace they can still relabel the event. */
export function createDeviceStateMonitor({
  platform,
  dispatch,
}: EngineContext): Effect {
  const { clock, deviceMonitor } = platform;
  return {
    name: 'device state monitor',
    isNeeded: armState => isMonitoring(armState) || armState.state === 'Grace',
    startEffect({ activeTriggers, baseline }) {
      const checks = activeTriggers.flatMap(trigger =>
        TRIGGER_DEFINITIONS[trigger].deviceChanges.map(
          ({ debounceMs, hasChanged }) => ({
            hasChanged,
            debouncer: createDebouncer(clock, debounceMs, () =>
              dispatch({ type: 'triggerFired', trigger }),
            ),
          }),
        ),
      );
      function compareWithBaseline(device: DeviceState): void {
        checks.forEach(({ hasChanged, debouncer }) =>
          debouncer.setCondition(hasChanged(device, baseline)),
        );
      }
      // The device may have changed while the process was not running.
      compareWithBaseline(deviceMonitor.getState());
      const unsubscribe = subscribeToDeviceState(platform, compareWithBaseline);
      return () => {
        unsubscribe();
        // Emptying `checks` also ends a comparison whose own trigger stopped this effect.
        checks
          .splice(0)
          .forEach(({ debouncer }) => debouncer.setCondition(false));
      };
    },
  };
}
