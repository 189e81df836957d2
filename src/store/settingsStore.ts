import { z } from 'zod';
import { LANGUAGE_CODES } from '../types/languages';
import { BUNDLED_SOUND_IDS } from '../types/sounds';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';

export const GRACE_SECONDS_RANGE = { minimum: 0, maximum: 10 };
export const COUNTDOWN_SECONDS_RANGE = { minimum: 3, maximum: 30 };
export const SENSITIVITY_RANGE = { minimum: 1, maximum: 9 };
export const AUTO_STOP_MINUTES = [0, 1, 3, 5] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

function createRangeSchema(range: {
  minimum: number;
  maximum: number;
}): z.ZodInt {
  return z.int().min(range.minimum).max(range.maximum);
}

/** The settings that decide how an armed phone behaves. */
export const alarmSettingsSchema = z.object({
  biometricEnabled: z.boolean(),
  graceSeconds: createRangeSchema(GRACE_SECONDS_RANGE),
  countdownSeconds: createRangeSchema(COUNTDOWN_SECONDS_RANGE),
  sensitivity: createRangeSchema(SENSITIVITY_RANGE),
  stopOnUnlock: z.boolean(),
  autoStopMinutes: z.literal(AUTO_STOP_MINUTES),
  /** `ringtone` and `file` play `customSoundUri`. */
  soundId: z.enum([...BUNDLED_SOUND_IDS, 'ringtone', 'file']),
  customSoundUri: z.string().nullable(),
  spokenWarning: z.boolean(),
  flashlight: z.boolean(),
  vibration: z.boolean(),
  intruderPhoto: z.boolean(),
});

const settingsSchema = alarmSettingsSchema.extend({
  isOnboarded: z.boolean(),
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGE_CODES).nullable(),
  theme: z.enum(THEME_PREFERENCES),
  customSoundName: z.string().nullable(),
});

export type AlarmSettings = z.infer<typeof alarmSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_ALARM_SETTINGS: AlarmSettings = {
  biometricEnabled: false,
  graceSeconds: 5,
  countdownSeconds: 5,
  sensitivity: 5,
  stopOnUnlock: false,
  autoStopMinutes: 0,
  soundId: 'siren',
  customSoundUri: null,
  spokenWarning: false,
  flashlight: true,
  vibration: true,
  intruderPhoto: false,
};

const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_ALARM_SETTINGS,
  isOnboarded: false,
  language: null,
  theme: 'system',
  customSoundName: null,
};

export function createSettingsStore(
  services: StorageServices,
): RecordStore<Settings> {
  return createRecordStore(services, {
    key: 'settings',
    schema: settingsSchema,
    defaults: DEFAULT_SETTINGS,
  });
}
