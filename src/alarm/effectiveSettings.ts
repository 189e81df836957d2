import type { Stores } from '../store/createStores';
import type { EffectiveSettings } from '../store/schemas/armState';
import type { Entitlement } from '../store/schemas/entitlement';
import type { PinRecord } from '../store/schemas/pin';
import {
  alarmSettingsSchema,
  DEFAULT_ALARM_SETTINGS,
  type Settings,
} from '../store/schemas/settings';
import type { TriggerToggles } from '../store/schemas/triggers';

export const SENSITIVITY_LEVELS = { low: 2, medium: 5, high: 8 } as const;
type SensitivityLevel = keyof typeof SENSITIVITY_LEVELS;

/** Returns the free level nearest to `sensitivity`. */
export function getSensitivityLevel(sensitivity: number): SensitivityLevel {
  if (sensitivity <= 3) {
    return 'low';
  }
  return sensitivity <= 6 ? 'medium' : 'high';
}

/** Applies the free values over the stored Pro settings when `entitlement` lacks Pro. */
export function getEffectiveSettings(
  settings: Settings,
  triggers: TriggerToggles,
  entitlement: Entitlement,
): EffectiveSettings {
  // Parsing drops the fields that do not concern the alarm.
  const alarmSettings = alarmSettingsSchema.parse(settings);
  if (entitlement.pro) {
    return { ...alarmSettings, triggers };
  }
  return {
    ...alarmSettings,
    countdownSeconds: DEFAULT_ALARM_SETTINGS.countdownSeconds,
    sensitivity: SENSITIVITY_LEVELS[getSensitivityLevel(settings.sensitivity)],
    soundId: DEFAULT_ALARM_SETTINGS.soundId,
    customSoundUri: null,
    spokenWarning: false,
    intruderPhoto: false,
    triggers: { ...triggers, pocket: false },
  };
}

/** Whether the owner has finished onboarding and has a PIN that can stop the siren. */
export function isSetUp(settings: Settings, pin: PinRecord): boolean {
  return settings.isOnboarded && pin.credential !== null;
}

export function readIsSetUp({ settings, pin }: Stores): boolean {
  return isSetUp(settings.getState(), pin.getState());
}

export function readEffectiveSettings({
  settings,
  triggers,
  entitlement,
}: Stores): EffectiveSettings {
  return getEffectiveSettings(
    settings.getState(),
    triggers.getState(),
    entitlement.getState(),
  );
}
