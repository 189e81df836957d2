import type { ArmState } from '../../store/schemas/armState';
import type { TransitionFacts } from './AlarmInput';
import { addMotionTrigger, enterArmed } from './armingTransitions';

const STOLEN_NOTICE_DELAY_MS = 60_000;
/** Per event, so that placing calls cannot keep the siren silent. */
export const MAX_CALL_PAUSE_MS = 60_000;
/** Time for the speaker and the vibration motor to stop before a motion baseline. */
const OUTPUT_DECAY_MS = 500;

function getRingingStateName({
  isLockedOut,
}: TransitionFacts): ArmState['state'] {
  return isLockedOut ? 'Lockout' : 'Ringing';
}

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
  const isCallActive = device.callState === 'active';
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
  facts: TransitionFacts,
): ArmState {
  const { monotonicTimeMs } = facts;
  const { autoStopMinutes } = armState.settings;
  return updateCallPause(
    {
      ...armState,
      state: getRingingStateName(facts),
      isStartDeferred: false,
      stolenNoticeDeadlineMs: monotonicTimeMs + STOLEN_NOTICE_DELAY_MS,
      autoStopDeadlineMs:
        autoStopMinutes === 0
          ? null
          : monotonicTimeMs + autoStopMinutes * 60_000,
      callPauseStartMs: null,
    },
    facts,
  );
}

function rearmAfterAutoStop(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  const armed = {
    ...enterArmed(armState, facts),
    motionStartMs: facts.monotonicTimeMs + OUTPUT_DECAY_MS,
  };
  // Motion replaces a trigger that is gone, such as a removed charger, and then stays.
  const keepsEveryTrigger = armState.activeTriggers.every(trigger =>
    armed.activeTriggers.includes(trigger),
  );
  return keepsEveryTrigger ? armed : addMotionTrigger(armed);
}

/** Applies the call pause, auto-stop, the stolen notice and the end of a lockout, in that order. */
export function updateRinging(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  const { monotonicTimeMs } = facts;
  const ringing = updateCallPause(armState, facts);
  if (monotonicTimeMs >= getAutoStopDeadlineMs(ringing)) {
    return rearmAfterAutoStop(ringing, facts);
  }
  return {
    ...ringing,
    state: getRingingStateName(facts),
    isStolenNoticeShown:
      ringing.isStolenNoticeShown ||
      monotonicTimeMs >= ringing.stolenNoticeDeadlineMs,
  };
}
