import { z } from 'zod';
import { TRIGGERS } from '../../types/alarm';

// A larger value is an invalid Date, which Intl.DateTimeFormat rejects.
const MAX_WALL_TIME_MS = 8e15;

export const wallTimeSchema = z.number().min(0).max(MAX_WALL_TIME_MS);

const intruderPhotoSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  takenAt: wallTimeSchema,
  reason: z.enum(['Alarm', 'WrongPin']),
  filePath: z.string(),
});

/** An alarm that has not ended. It is part of the arm state. */
export const openEventSchema = z.object({
  id: z.string(),
  trigger: z.enum([...TRIGGERS, 'wrongPin']),
  startedAt: wallTimeSchema,
  wrongPins: z.int().nonnegative(),
  photos: z.array(intruderPhotoSchema),
});

const alarmEventSchema = openEventSchema.extend({
  kind: z.literal('alarm'),
  endedAt: wallTimeSchema,
  outcome: z.enum([
    'OwnerGrace',
    'PinStop',
    'BiometricStop',
    'UnlockStop',
    'AutoStop',
  ]),
});

const interruptionSchema = z.object({
  kind: z.literal('interruption'),
  id: z.string(),
  cause: z.enum(['phoneRestarted', 'appStopped', 'sensorStalled']),
  startedAt: wallTimeSchema,
  durationMs: z.number().nonnegative(),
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
