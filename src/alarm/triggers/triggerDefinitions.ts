import type { DeviceState } from '../../platform/device';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { TriggerToggles } from '../../store/triggersStore';
import { TRIGGERS, type Trigger } from '../../types/alarm';

export const TRIGGERS_REPLACED_BY_POCKET: readonly Trigger[] = [
  'motion',
  'screen',
];

export type UnavailableReason =
  | 'noSensor'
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
  { device, hasAccelerometer, hasProximitySensor }: TriggerConditions,
): UnavailableReason | null {
  if (
    toggles.pocket &&
    hasProximitySensor &&
    TRIGGERS_REPLACED_BY_POCKET.includes(trigger)
  ) {
    return 'replacedByPocket';
  }
  switch (trigger) {
    case 'motion':
      return hasAccelerometer ? null : 'noSensor';
    case 'charger':
      return device.isPluggedIn ? null : 'notPluggedIn';
    case 'screen':
      return null;
    case 'sim':
      return device.simSlots.includes('present') ? null : 'noSim';
    case 'earphones':
      return device.earphones.length > 0 ? null : 'noEarphones';
    case 'airplane':
      return device.isAirplaneModeOn ? 'airplaneModeOn' : null;
    case 'pocket':
      return hasProximitySensor ? null : 'noSensor';
  }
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
