import { z } from 'zod';
import { ALARM_STATES, TRIGGERS } from '../types/alarm';
import { openEventSchema, wallTimeSchema } from './eventSchema';
import { alarmSettingsSchema, DEFAULT_ALARM_SETTINGS } from './settingsStore';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';
import { DEFAULT_TRIGGER_TOGGLES, triggerTogglesSchema } from './triggersStore';

const effectiveSettingsSchema = alarmSettingsSchema.extend({
  triggers: triggerTogglesSchema,
});

/** The charger and Airplane triggers need no field: each is active only from one device state. */
const baselineSchema = z.object({
  presentSimSlotIndexes: z.array(z.int()),
  earphones: z.array(
    z.object({ id: z.string(), connection: z.enum(['wired', 'bluetooth']) }),
  ),
});

/** Fields that end in `Ms` hold monotonic time or a duration; `armedAt` is wall time. */
const armStateSchema = z.object({
  state: z.enum(ALARM_STATES),
  /** Why the last arming ended in Disarmed, until the owner dismisses it. */
  armingFailure: z.enum(['noUsableTrigger', 'serviceRefused']).nullable(),

  // From Countdown onward.
  armedAt: wallTimeSchema.nullable(),
  isScheduled: z.boolean(),
  /** The settings in force at arming. */
  settings: effectiveSettingsSchema,
  activeTriggers: z.array(z.enum(TRIGGERS)),
  baseline: baselineSchema,
  /** When the capture of the motion baseline starts. */
  motionStartMs: z.number(),
  isStartDeferred: z.boolean(),
  problems: z.array(
    z.enum([
      'motionNotWorking',
      'pocketNotDetected',
      'serviceNotRunning',
      'sirenMuted',
    ]),
  ),

  // Countdown.
  countdownDeadlineMs: z.number(),
  isWaitingForPocket: z.boolean(),

  // Grace, Ringing and Lockout.
  event: openEventSchema.nullable(),
  graceDeadlineMs: z.number(),
  stolenNoticeDeadlineMs: z.number(),
  isStolenNoticeShown: z.boolean(),
  autoStopDeadlineMs: z.number().nullable(),
  /** Not null while a call pauses the siren. */
  callPauseStartMs: z.number().nullable(),
  /** The total of the event's completed call pauses. */
  callPauseUsedMs: z.number(),
});

export type ArmState = z.infer<typeof armStateSchema>;
export type EffectiveSettings = z.infer<typeof effectiveSettingsSchema>;
export type Baseline = z.infer<typeof baselineSchema>;
export type Problem = ArmState['problems'][number];
export type ArmingFailure = NonNullable<ArmState['armingFailure']>;

export const DISARMED_STATE: ArmState = {
  state: 'Disarmed',
  armingFailure: null,
  armedAt: null,
  isScheduled: false,
  settings: { ...DEFAULT_ALARM_SETTINGS, triggers: DEFAULT_TRIGGER_TOGGLES },
  activeTriggers: [],
  baseline: { presentSimSlotIndexes: [], earphones: [] },
  motionStartMs: 0,
  isStartDeferred: false,
  problems: [],
  countdownDeadlineMs: 0,
  isWaitingForPocket: false,
  event: null,
  graceDeadlineMs: 0,
  stolenNoticeDeadlineMs: 0,
  isStolenNoticeShown: false,
  autoStopDeadlineMs: null,
  callPauseStartMs: null,
  callPauseUsedMs: 0,
};

export function createArmStateStore(
  services: StorageServices,
): RecordStore<ArmState> {
  return createRecordStore(services, {
    key: 'armState',
    schema: armStateSchema,
    defaults: DISARMED_STATE,
  });
}
