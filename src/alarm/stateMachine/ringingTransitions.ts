import { DISARMED_STATE, type ArmState } from '../../store/schemas/armState';
import type { TransitionFacts } from './AlarmInput';
import { isRinging } from './statePredicates';
import { startPendingTriggers } from './triggerTransitions';

const STOLEN_NOTICE_DELAY_MS = 60_000;
/** Per event, so that placing calls cannot keep the siren silent. */
export const MAX_CALL_PAUSE_MS = 60_000;
/** Time for the speaker and the vibration motor to stop before a motion baseline. */
const OUTPUT_DECAY_MS = 500;

function getCallPauseDeadlineMs({
  callPauseStartMs,
  callPauseUsedMs,
}: ArmState): number {
  return callPauseStartMs === null
    ? Infinity
    : callPauseStartMs + MAX_CALL_PAUSE_MS - callPauseUsedMs;
}

function getAutoStopDeadlineMs({
  callPauseStartMs,
  autoStopDeadlineMs,
}: ArmState): number {
  return callPauseStartMs === null && autoStopDeadlineMs !== null
    ? autoStopDeadlineMs
    : Infinity;
}

/** Returns Infinity when nothing is pending. */
export function getRingingDeadlineMs(armState: ArmState): number {
  return Math.min(
    getCallPauseDeadlineMs(armState),
    getAutoStopDeadlineMs(armState),
    armState.isStolenNoticeShown ? Infinity : armState.stolenNoticeDeadlineMs,
  );
}

function updateCallPause(
  armState: ArmState,
  { device, monotonicTimeMs }: TransitionFacts,
): ArmState {
  const { callPauseStartMs, callPauseUsedMs, autoStopDeadlineMs } = armState;
  const isCallActive =
    (device.callState === 'active' || device.callState === 'communication') &&
    device.callState !== armState.earlierCallState;
  if (callPauseStartMs === null) {
    return isCallActive && callPauseUsedMs < MAX_CALL_PAUSE_MS
      ? { ...armState, callPauseStartMs: monotonicTimeMs }
      : armState;
  }
  if (isCallActive && monotonicTimeMs < getCallPauseDeadlineMs(armState)) {
    return armState;
  }
  const pauseDurationMs = monotonicTimeMs - callPauseStartMs;
  return {
    ...armState,
    callPauseStartMs: null,
    callPauseUsedMs: callPauseUsedMs + pauseDurationMs,
    autoStopDeadlineMs:
      autoStopDeadlineMs === null ? null : autoStopDeadlineMs + pauseDurationMs,
  };
}

export function startRinging(
  armState: ArmState,
  { monotonicTimeMs }: TransitionFacts,
): ArmState {
  const { event, settings } = armState;
  return {
    ...armState,
    state: 'Ringing',
    event:
      event && !isRinging(armState)
        ? { ...event, sirenStartMs: monotonicTimeMs }
        : event,
    stolenNoticeDeadlineMs: monotonicTimeMs + STOLEN_NOTICE_DELAY_MS,
    autoStopDeadlineMs:
      settings.autoStopMinutes === 0
        ? null
        : monotonicTimeMs + settings.autoStopMinutes * 60_000,
    callPauseStartMs: null,
  };
}

/** The phone may be in a thief's hands, so no trigger waits for it to be stationary, unused or pocketed. */
function rearmAfterAutoStop(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  const {
    armedAt,
    bootCount,
    isScheduled,
    scheduleOccurrenceIds,
    settings,
    problems,
    activeTriggers,
    pendingTriggers,
  } = armState;
  const isPocketLost =
    (activeTriggers.includes('pocket') || 'pocket' in pendingTriggers) &&
    !facts.isProximityNear;
  const armed = startPendingTriggers(
    {
      ...DISARMED_STATE,
      state: 'Armed',
      armedAt,
      bootCount,
      isScheduled,
      scheduleOccurrenceIds,
      settings,
      pendingTriggers,
      problems: isPocketLost ? [...problems, 'pocketNotDetected'] : problems,
      hasTriggerFired: true,
      activeTriggers: activeTriggers.filter(trigger => trigger === 'motion'),
      motionStartMs: facts.monotonicTimeMs + OUTPUT_DECAY_MS,
    },
    { ...facts, isStationary: true },
  );
  // Motion replaces a trigger that is no longer usable, such as a removed charger, and then stays.
  const isTriggerLost = activeTriggers.some(
    trigger => !armed.activeTriggers.includes(trigger),
  );
  return isTriggerLost && facts.hasAccelerometer
    ? startPendingTriggers(
        { ...armed, activeTriggers: [...armed.activeTriggers, 'motion'] },
        facts,
      )
    : armed;
}

/** Applies the call pause, auto-stop, the stolen notice and the lockout, in that order. */
function updateRinging(armState: ArmState, facts: TransitionFacts): ArmState {
  const { monotonicTimeMs } = facts;
  const ringing = updateCallPause(armState, facts);
  if (monotonicTimeMs >= getAutoStopDeadlineMs(ringing)) {
    return rearmAfterAutoStop(ringing, facts);
  }
  return {
    ...ringing,
    state: facts.isLockedOut ? 'Lockout' : 'Ringing',
    isStolenNoticeShown:
      ringing.isStolenNoticeShown ||
      monotonicTimeMs >= ringing.stolenNoticeDeadlineMs,
  };
}

/** Advances Grace, Ringing or Lockout. */
export function updateTriggered(
  previous: ArmState,
  facts: TransitionFacts,
): ArmState {
  const armState: ArmState =
    facts.device.callState === previous.earlierCallState
      ? previous
      : { ...previous, earlierCallState: 'idle' };
  if (isRinging(armState)) {
    return updateRinging(armState, facts);
  }
  return facts.monotonicTimeMs >= armState.graceDeadlineMs
    ? updateRinging(startRinging(armState, facts), facts)
    : armState;
}
