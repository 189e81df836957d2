import { z } from 'zod';
import { ALARM_STATES, TRIGGERS } from '../../types/alarm';
import { openEventSchema, wallTimeSchema } from './events';
import { alarmSettingsSchema } from './settings';
import { triggerTogglesSchema } from './triggers';

const effectiveSettingsSchema = alarmSettingsSchema.extend({
  triggers: triggerTogglesSchema.prefault({}),
});

/** The charger and Airplane triggers need no field: each is active only from one device state. */
const baselineSchema = z.object({
  presentSimSlotIndexes: z.array(z.int()).default([]),
  earphones: z
    .array(
      z.object({ id: z.string(), connection: z.enum(['wired', 'bluetooth']) }),
    )
    .default([]),
});

/** Fields that end in `Ms` hold monotonic time or a duration; `armedAt` is wall time. */
export const armStateSchema = z.object({
  state: z.enum(ALARM_STATES).default('Disarmed'),
  /** Why the last arming ended in Disarmed, until the owner dismisses it. */
  armingFailure: z
    .enum(['noUsableTrigger', 'serviceRefused'])
    .nullable()
    .default(null),

  // From Countdown onward.
  armedAt: wallTimeSchema.nullable().default(null),
  isScheduled: z.boolean().default(false),
  /** The settings in force at arming. */
  settings: effectiveSettingsSchema.prefault({}),
  activeTriggers: z.array(z.enum(TRIGGERS)).default([]),
  baseline: baselineSchema.prefault({}),
  /** When the capture of the motion baseline starts. */
  motionStartMs: z.number().default(0),
  isStartDeferred: z.boolean().default(false),
  problems: z
    .array(
      z.enum([
        'motionNotWorking',
        'pocketNotDetected',
        'serviceNotRunning',
        'sirenMuted',
      ]),
    )
    .default([]),

  // Countdown.
  countdownDeadlineMs: z.number().default(0),
  isWaitingForPocket: z.boolean().default(false),

  // Grace, Ringing and Lockout.
  event: openEventSchema.nullable().default(null),
  graceDeadlineMs: z.number().default(0),
  stolenNoticeDeadlineMs: z.number().default(0),
  isStolenNoticeShown: z.boolean().default(false),
  autoStopDeadlineMs: z.number().nullable().default(null),
  /** Not null while a call pauses the siren. */
  callPauseStartMs: z.number().nullable().default(null),
  /** The total of the event's completed call pauses. */
  callPauseUsedMs: z.number().default(0),
});

export type ArmState = z.infer<typeof armStateSchema>;
export type EffectiveSettings = z.infer<typeof effectiveSettingsSchema>;
export type Baseline = z.infer<typeof baselineSchema>;
export type Problem = ArmState['problems'][number];
export type ArmingFailure = NonNullable<ArmState['armingFailure']>;

export const DISARMED_STATE: ArmState = armStateSchema.parse({});
