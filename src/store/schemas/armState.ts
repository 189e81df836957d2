import { z } from 'zod';
import {
  ALARM_STATES,
  PENDING_REASONS,
  PROBLEMS,
  TRIGGERS,
} from '../../types/alarm';
import type { StoredFields } from '../storedRecord';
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

/** Fields that end in `Ms` hold monotonic time or a duration; those in `At` hold wall time. */
export const armStateSchema = z.object({
  state: z.enum(ALARM_STATES).default('Disarmed'),
  /** Why the last arming ended in Disarmed, until the owner dismisses it. */
  armingFailure: z
    .enum(['noUsableTrigger', 'serviceRefused'])
    .nullable()
    .default(null),

  armingFailedAt: wallTimeSchema.nullable().default(null),

  // From Countdown onward.
  armedAt: wallTimeSchema.nullable().default(null),
  /** The boot to which the monotonic times belong. */
  bootCount: z.int().nullable().default(null),
  isScheduled: z.boolean().default(false),
  /** The occurrences that keep a scheduled arming on. Null stands for all that are running. */
  scheduleOccurrenceIds: z.array(z.string()).nullable().default(null),
  /** The settings in force at arming. */
  settings: effectiveSettingsSchema.prefault({}),
  /** `automatic` follows a rule's start or a reboot, when the owner may be using the phone. */
  startMode: z.enum(['manual', 'automatic']).default('manual'),
  activeTriggers: z.array(z.enum(TRIGGERS)).default([]),
  pendingTriggers: z
    .partialRecord(z.enum(TRIGGERS), z.enum(PENDING_REASONS))
    .default({}),
  baseline: baselineSchema.prefault({}),
  hasTriggerFired: z.boolean().default(false),
  /** The latest `isDeviceLocked`, from which the next process detects an unlock that it missed. */
  wasDeviceLocked: z.boolean().default(false),
  problems: z.array(z.enum(PROBLEMS)).default([]),
  countdownDeadlineMs: z.number().default(0),
  /** The accelerometer stays off until this time. */
  motionStartMs: z.number().default(0),
  /** Not null while the first unlock after a reboot may still be in progress. */
  firstUnlockDeadlineMs: z.number().nullable().default(null),

  // Grace, Ringing and Lockout.
  event: openEventSchema.nullable().default(null),
  graceDeadlineMs: z.number().default(0),
  stolenNoticeDeadlineMs: z.number().default(0),
  isStolenNoticeShown: z.boolean().default(false),
  autoStopDeadlineMs: z.number().nullable().default(null),
  /** The audio mode at the trigger, until it changes. That call does not pause the siren. */
  earlierCallState: z
    .enum(['idle', 'ringing', 'active', 'communication'])
    .default('idle'),
  /** Not null while a call pauses the siren. */
  callPauseStartMs: z.number().nullable().default(null),
  /** The total of the event's completed call pauses. */
  callPauseUsedMs: z.number().default(0),
});

export type ArmState = z.infer<typeof armStateSchema>;
export type EffectiveSettings = z.infer<typeof effectiveSettingsSchema>;
export type Baseline = z.infer<typeof baselineSchema>;

export type ArmingFailure = NonNullable<ArmState['armingFailure']>;

export const DISARMED_STATE: ArmState = armStateSchema.parse({});

/**
 * Version 1 listed the triggers of a countdown or a deferred start as active. Once its triggers
 * had started, earphones that were not among them must not start later.
 */
export function migrateArmStateToVersion2(fields: StoredFields): StoredFields {
  const isStartDeferred = fields.isStartDeferred === true;
  return {
    ...fields,
    startMode: isStartDeferred ? 'automatic' : 'manual',
    ...(isStartDeferred || fields.state === 'Countdown'
      ? { activeTriggers: [] }
      : { pendingTriggers: { earphones: 'noEarphones' } }),
    // The wait for the pocket was part of Countdown, and now follows it.
    ...(fields.isWaitingForPocket === true ? { countdownDeadlineMs: 0 } : {}),
    hasTriggerFired: Boolean(fields.event),
  };
}
