import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { TRIGGERS } from '../../types/alarm';

// A larger value is an invalid Date, which Intl.DateTimeFormat rejects.
const MAX_WALL_TIME_MS = 8e15;

export const wallTimeSchema = z.number().min(0).max(MAX_WALL_TIME_MS);

/** Null when it is unknown: the clock went backward across a reboot, or the record predates the field. */
const durationSchema = z.number().nonnegative().nullable().default(null);

const intruderPhotoSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  takenAt: wallTimeSchema,
  /** From the start of the event to the capture. */
  delayMs: durationSchema,
  reason: z.enum(['Alarm', 'WrongPin']),
  filePath: z.string(),
});

const eventSchema = z.object({
  id: z.string(),
  startedAt: wallTimeSchema,
  /** Local time minus UTC at `startedAt`. Null in a record that predates the field. */
  utcOffsetMs: z
    .number()
    .min(-millisecondsInDay)
    .max(millisecondsInDay)
    .nullable()
    .default(null),
});

const alarmSchema = eventSchema.extend({
  trigger: z.enum([...TRIGGERS, 'wrongPin']),
  wrongPins: z.int().nonnegative(),
  photos: z.array(intruderPhotoSchema),
  /** The photos that were due and could not be taken. */
  failedPhotoCount: z.int().nonnegative().default(0),
});

/** An alarm that has not ended. It is part of the arm state. */
export const openEventSchema = alarmSchema.extend({
  /** Monotonic time, or null when it is unknown. */
  startMs: z.number().nullable().default(null),
  /** As `startMs`. Also null before the siren starts. */
  sirenStartMs: z.number().nullable().default(null),
});

const alarmEventSchema = alarmSchema.extend({
  kind: z.literal('alarm'),
  endedAt: wallTimeSchema,
  durationMs: durationSchema,
  /** From the start of the siren to the end. Also null when it never started. */
  sirenDurationMs: durationSchema,
  outcome: z.enum([
    'OwnerGrace',
    'PinStop',
    'BiometricStop',
    'UnlockStop',
    'AutoStop',
  ]),
  /** An alarm that predates the field counts as seen. */
  isSeen: z.boolean().default(true),
});

export const interruptionSchema = eventSchema.extend({
  kind: z.literal('interruption'),
  cause: z.enum([
    'phoneRestarted',
    'appUpdated',
    'appStopped',
    'serviceRefused',
    'sensorStalled',
  ]),
  durationMs: durationSchema,
  /** The alarm that was open at the start, and is therefore logged later. */
  alarmId: z.string().nullable().default(null),
});

export const loggedEventSchema = z.discriminatedUnion('kind', [
  alarmEventSchema,
  interruptionSchema,
]);

export type IntruderPhoto = z.infer<typeof intruderPhotoSchema>;
export type OpenEvent = z.infer<typeof openEventSchema>;
export type AlarmEvent = z.infer<typeof alarmEventSchema>;
export type Interruption = z.infer<typeof interruptionSchema>;
export type LoggedEvent = z.infer<typeof loggedEventSchema>;

export function getEventPhotos(event: LoggedEvent): IntruderPhoto[] {
  return event.kind === 'alarm' ? event.photos : [];
}

export function hasSirenPlayed(event: LoggedEvent): boolean {
  return event.kind === 'alarm' && event.outcome !== 'OwnerGrace';
}

/** The owner stopped the alarm within Grace. */
export function isOwnStop(event: LoggedEvent): boolean {
  return event.kind === 'alarm' && !hasSirenPlayed(event);
}

export function isUnseenAlarm(event: LoggedEvent): boolean {
  return event.kind === 'alarm' && !event.isSeen && hasSirenPlayed(event);
}
