import { createDebouncer } from '../../async/timers';
import type { DeviceState, Earphones } from '../../platform/device';
import type { Baseline } from '../../store/armStateStore';
import type { Trigger } from '../../types/alarm';
import { subscribeIsolated } from '../deviceState';
import type { Effect } from '../engine/effects';
import type { EngineContext } from '../engine/EngineContext';
import { isMonitoring } from '../stateMachine/statePredicates';

interface BaselineRule {
  trigger: Trigger;
  debounceMs: number;
  hasChanged(device: DeviceState, baseline: Baseline): boolean;
}

function hasLostEarphones(
  connection: Earphones['connection'],
  device: DeviceState,
  baseline: Baseline,
): boolean {
  return baseline.earphones
    .filter(earphones => earphones.connection === connection)
    .some(({ id }) => !device.earphones.some(current => current.id === id));
}

const BASELINE_RULES: BaselineRule[] = [
  // A loose socket drops the connection for a moment.
  {
    trigger: 'charger',
    debounceMs: 500,
    hasChanged: device => !device.isPluggedIn,
  },
  {
    trigger: 'sim',
    // A modem reset can pass through `absent`.
    debounceMs: 1000,
    hasChanged: (device, baseline) =>
      baseline.presentSimSlotIndexes.some(
        slotIndex => device.simSlots[slotIndex] === 'absent',
      ),
  },
  {
    trigger: 'earphones',
    debounceMs: 0,
    hasChanged: (device, baseline) =>
      hasLostEarphones('wired', device, baseline),
  },
  {
    trigger: 'earphones',
    debounceMs: 2000,
    hasChanged: (device, baseline) =>
      hasLostEarphones('bluetooth', device, baseline),
  },
  {
    trigger: 'airplane',
    debounceMs: 0,
    hasChanged: device => device.isAirplaneModeOn,
  },
];

/** The charger, SIM, earphones and Airplane triggers. In Grace they can still relabel the event. */
export function createBaselineMonitor({
  platform,
  dispatch,
}: EngineContext): Effect {
  const { clock, deviceMonitor, errorLog } = platform;
  return {
    name: 'baseline monitor',
    isNeeded: armState => isMonitoring(armState) || armState.state === 'Grace',
    startEffect({ activeTriggers, baseline }) {
      const checks = BASELINE_RULES.filter(rule =>
        activeTriggers.includes(rule.trigger),
      ).map(({ trigger, debounceMs, hasChanged }) => ({
        hasChanged,
        debouncer: createDebouncer(clock, debounceMs, () =>
          dispatch({ type: 'triggerFired', trigger }),
        ),
      }));
      function compareWithBaseline(device: DeviceState): void {
        checks.forEach(({ hasChanged, debouncer }) =>
          debouncer.setCondition(hasChanged(device, baseline)),
        );
      }
      // The device may have changed while the process was dead.
      compareWithBaseline(deviceMonitor.getState());
      const unsubscribe = subscribeIsolated(
        errorLog,
        deviceMonitor,
        compareWithBaseline,
      );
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
