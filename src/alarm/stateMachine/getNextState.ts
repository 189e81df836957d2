import { DISARMED_STATE, type ArmState } from '../../store/schemas/armState';
import type { PinAttempts } from '../../store/schemas/pinAttempts';
import type { AlarmInput, TransitionFacts } from './AlarmInput';
import {
  enterArmed,
  enterPocket,
  failArming,
  finishCountdown,
  setProblemPresence,
  startCountdown,
  startScheduledArming,
} from './armingTransitions';
import { attachPhoto, fireTrigger, rejectPin } from './eventTransitions';
import { restoreState } from './restoreTransition';
import {
  getRingingDeadlineMs,
  startRinging,
  updateRinging,
} from './ringingTransitions';
import {
  isRinging,
  isTriggered,
  requiresAuthentication,
} from './statePredicates';

function applyDeadline(armState: ArmState, facts: TransitionFacts): ArmState {
  const { state, countdownDeadlineMs, graceDeadlineMs } = armState;
  if (state === 'Countdown' && facts.monotonicTimeMs >= countdownDeadlineMs) {
    return finishCountdown(armState, facts);
  }
  if (state === 'Grace' && facts.monotonicTimeMs >= graceDeadlineMs) {
    return startRinging(armState, facts);
  }
  return isRinging(armState) ? updateRinging(armState, facts) : armState;
}

/** The state machine. It is pure, and returns `armState` itself for an input that does not apply. */
export function getNextState(
  armState: ArmState,
  input: AlarmInput,
  facts: TransitionFacts,
): ArmState {
  const { state } = armState;
  const isDisarmed = state === 'Disarmed';
  switch (input.type) {
    case 'processStarted':
      return restoreState(armState, input, facts);
    case 'armRequested':
      return isDisarmed ? startCountdown(input.settings, facts) : armState;
    case 'scheduleStarted':
      return isDisarmed
        ? startScheduledArming(input.settings, input.wasJustPluggedIn, facts)
        : armState;
    case 'refreshRequested':
      return armState;
    case 'scheduleEnded':
      return state === 'Armed' && armState.isScheduled
        ? DISARMED_STATE
        : armState;
    case 'countdownCanceled':
      return state === 'Countdown' ? DISARMED_STATE : armState;
    case 'armingFailureDismissed':
      return isDisarmed ? DISARMED_STATE : armState;
    case 'serviceRefused':
      return input.isArming && !isTriggered(armState)
        ? failArming('serviceRefused')
        : setProblemPresence(armState, 'serviceNotRunning', true);
    case 'deadlineReached':
      return applyDeadline(armState, facts);
    case 'pocketEntered':
      return enterPocket(armState, input.isFirstReading, facts);
    case 'phoneSettled':
      return armState.isStartDeferred ? enterArmed(armState, facts) : armState;
    case 'triggerFired':
      return fireTrigger(armState, input.trigger, facts);
    case 'callStateChanged':
      return isRinging(armState) ? updateRinging(armState, facts) : armState;
    case 'pinRejected':
      return requiresAuthentication(armState)
        ? rejectPin(armState, facts)
        : armState;
    case 'authenticated':
      return isDisarmed ? armState : DISARMED_STATE;
    case 'photoSaved':
      return attachPhoto(armState, input.photo);
    case 'problemChanged':
      return isDisarmed
        ? armState
        : setProblemPresence(armState, input.problem, input.isPresent);
  }
}

/** Returns the monotonic time at which `deadlineReached` is due, or Infinity for never. */
export function getNextDeadlineMs(
  armState: ArmState,
  { lockout }: PinAttempts,
): number {
  switch (armState.state) {
    case 'Disarmed':
    case 'Armed':
      return Infinity;
    case 'Countdown':
      return armState.countdownDeadlineMs;
    case 'Grace':
      return armState.graceDeadlineMs;
    case 'Ringing':
      return getRingingDeadlineMs(armState);
    case 'Lockout':
      return Math.min(getRingingDeadlineMs(armState), lockout?.deadlineMs ?? 0);
  }
}
