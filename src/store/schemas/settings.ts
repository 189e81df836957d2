import { z } from 'zod';
import { LANGUAGE_CODES } from '../../types/languages';
import { BUNDLED_SOUND_IDS } from '../../types/sounds';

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
  biometricEnabled: z.boolean().default(false),
  graceSeconds: createRangeSchema(GRACE_SECONDS_RANGE).default(5),
  /** One short vibration a second during Grace. */
  graceVibration: z.boolean().default(false),
  countdownSeconds: createRangeSchema(COUNTDOWN_SECONDS_RANGE).default(5),
  sensitivity: createRangeSchema(SENSITIVITY_RANGE).default(5),
  stopOnUnlock: z.boolean().default(false),
  autoStopMinutes: z.literal(AUTO_STOP_MINUTES).default(0),
  /** `ringtone` and `file` play `customSoundUri`. */
  soundId: z.enum([...BUNDLED_SOUND_IDS, 'ringtone', 'file']).default('siren'),
  customSoundUri: z.string().nullable().default(null),
  spokenWarning: z.boolean().default(false),
  flashlight: z.boolean().default(true),
  vibration: z.boolean().default(true),
  intruderPhoto: z.boolean().default(false),
});

const customSoundSchema = z.object({
  uri: z.string(),
  name: z.string().nullable(),
});

export const settingsSchema = alarmSettingsSchema.extend({
  isOnboarded: z.boolean().default(false),
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGE_CODES).nullable().default(null),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  customSoundName: z.string().nullable().default(null),
  /** The imported file while `customSoundUri` is a ringtone, and the reverse. */
  alternateCustomSound: customSoundSchema.nullable().default(null),
});

export type CustomSound = z.infer<typeof customSoundSchema>;
export type AlarmSettings = z.infer<typeof alarmSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_ALARM_SETTINGS: AlarmSettings = alarmSettingsSchema.parse(
  {},
);
