import type { DeviceState, Earphones } from '../../platform/device';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Baseline } from '../../store/schemas/armState';
import type { TriggerToggles } from '../../store/schemas/triggers';
import { TRIGGERS, type Trigger } from '../../types/alarm';

export type UnavailableReason =
  | 'noSensor'
  | 'motionOff'
  | 'notPluggedIn'
  | 'noSim'
  | 'noEarphones'
  | 'airplaneModeOn'
  | 'replacedByPocket';

interface SensorAvailability {
  hasAccelerometer: boolean;
  hasProximitySensor: boolean;
}

export interface TriggerConditions extends SensorAvailability {
  device: DeviceState;
}

/** A difference from the baseline that fires a trigger once it has lasted `debounceMs`. */
interface DeviceChange {
  debounceMs: number;
  hasChanged(device: DeviceState, baseline: Baseline): boolean;
}

interface TriggerDefinition {
  isOnByDefault: boolean;
  isReplacedByPocket: boolean;
  /** People lift a phone to unplug it, so a second trigger with a higher priority renames the event. */
  loggingPriority: 0 | 1;
  /** What an available trigger waits for before it becomes active. */
  startCondition: 'none' | 'stationary' | 'stationaryIfAutomatic' | 'covered';
  /** Empty for a trigger that has a monitor of its own. */
  deviceChanges: DeviceChange[];
  /** Called when the trigger becomes active. */
  captureBaseline?(device: DeviceState): Partial<Baseline>;
  getUnavailableReason(
    conditions: TriggerConditions,
    toggles: TriggerToggles,
  ): UnavailableReason | null;
}

function createEarphonesChange(
  connection: Earphones['connection'],
  debounceMs: number,
): DeviceChange {
  return {
    debounceMs,
    hasChanged: (device, baseline) =>
      baseline.earphones
        .filter(earphones => earphones.connection === connection)
        // Earbuds that keep only their call profile are still in range.
        .some(
          ({ id }) =>
            !device.earphones.some(current => current.id === id) &&
            !device.callDeviceIds.includes(id),
        ),
  };
}

export const TRIGGER_DEFINITIONS: Record<Trigger, TriggerDefinition> = {
  motion: {
    isOnByDefault: true,
    isReplacedByPocket: true,
    loggingPriority: 0,
    startCondition: 'stationary',
    deviceChanges: [],
    getUnavailableReason: ({ hasAccelerometer }) =>
      hasAccelerometer ? null : 'noSensor',
  },
  carry: {
    isOnByDefault: true,
    isReplacedByPocket: true,
    loggingPriority: 0,
    startCondition: 'stationary',
    deviceChanges: [],
    getUnavailableReason({ hasAccelerometer }, toggles) {
      if (!hasAccelerometer) {
        return 'noSensor';
      }
      return toggles.motion ? null : 'motionOff';
    },
  },
  charger: {
    isOnByDefault: true,
    isReplacedByPocket: false,
    loggingPriority: 1,
    startCondition: 'none',
    // Some phones drop the connection for a second at full charge.
    deviceChanges: [
      { debounceMs: 1500, hasChanged: device => !device.isPluggedIn },
    ],
    getUnavailableReason: ({ device }) =>
      device.isPluggedIn ? null : 'notPluggedIn',
  },
  screen: {
    isOnByDefault: false,
    isReplacedByPocket: true,
    loggingPriority: 0,
    startCondition: 'stationaryIfAutomatic',
    deviceChanges: [],
    getUnavailableReason: () => null,
  },
  sim: {
    isOnByDefault: false,
    isReplacedByPocket: false,
    loggingPriority: 1,
    startCondition: 'none',
    deviceChanges: [
      {
        // A modem reset can pass through `absent`.
        debounceMs: 1000,
        hasChanged: (device, baseline) =>
          baseline.presentSimSlotIndexes.some(
            slotIndex => device.simSlots[slotIndex] === 'absent',
          ),
      },
    ],
    captureBaseline: ({ simSlots }) => ({
      presentSimSlotIndexes: simSlots.flatMap((slot, slotIndex) =>
        slot === 'present' ? [slotIndex] : [],
      ),
    }),
    getUnavailableReason: ({ device }) =>
      device.simSlots.includes('present') ? null : 'noSim',
  },
  earphones: {
    isOnByDefault: false,
    isReplacedByPocket: false,
    loggingPriority: 1,
    startCondition: 'none',
    deviceChanges: [
      createEarphonesChange('wired', 0),
      createEarphonesChange('bluetooth', 2000),
    ],
    captureBaseline: ({ earphones }) => ({ earphones }),
    getUnavailableReason: ({ device }) =>
      device.earphones.length > 0 ? null : 'noEarphones',
  },
  airplane: {
    isOnByDefault: false,
    isReplacedByPocket: false,
    loggingPriority: 1,
    startCondition: 'none',
    deviceChanges: [
      { debounceMs: 0, hasChanged: device => device.isAirplaneModeOn },
    ],
    getUnavailableReason: ({ device }) =>
      device.isAirplaneModeOn ? 'airplaneModeOn' : null,
  },
  pocket: {
    isOnByDefault: false,
    isReplacedByPocket: false,
    loggingPriority: 1,
    startCondition: 'covered',
    deviceChanges: [],
    getUnavailableReason: ({ hasProximitySensor }) =>
      hasProximitySensor ? null : 'noSensor',
  },
};

export function readSensorAvailability(
  platform: Pick<PlatformServices, 'accelerometer' | 'proximitySensor'>,
): SensorAvailability {
  return {
    hasAccelerometer: platform.accelerometer.isAvailable(),
    hasProximitySensor: platform.proximitySensor.isAvailable(),
  };
}

/** Returns why arming now would leave `trigger` out, or null when it would not. */
export function getUnavailableReason(
  trigger: Trigger,
  toggles: TriggerToggles,
  conditions: TriggerConditions,
): UnavailableReason | null {
  const definition = TRIGGER_DEFINITIONS[trigger];
  return toggles.pocket &&
    conditions.hasProximitySensor &&
    definition.isReplacedByPocket
    ? 'replacedByPocket'
    : definition.getUnavailableReason(conditions, toggles);
}

/** Returns the triggers that are switched on and available. */
export function getUsableTriggers(
  toggles: TriggerToggles,
  conditions: TriggerConditions,
): Trigger[] {
  return TRIGGERS.filter(
    trigger =>
      toggles[trigger] &&
      getUnavailableReason(trigger, toggles, conditions) === null,
  );
}
