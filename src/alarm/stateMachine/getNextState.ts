import { DISARMED_STATE, type ArmState } from '../../store/armStateStore';
import type { PinAttempts } from '../../store/pinAttemptsStore';
import type { AlarmInput, Environment } from './AlarmInput';
import {
  enterArmed,
  enterPocket,
  failArming,
  finishCountdown,
  setProblem,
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

function applyDeadline(armState: ArmState, environment: Environment): ArmState {
  const { state, countdownDeadlineMs, graceDeadlineMs } = armState;
  if (
    state === 'Countdown' &&
    environment.monotonicTimeMs >= countdownDeadlineMs
  ) {
    return finishCountdown(armState, environment);
  }
  if (state === 'Grace' && environment.monotonicTimeMs >= graceDeadlineMs) {
    return startRinging(armState, environment);
  }
  return isRinging(armState) ? updateRinging(armState, environment) : armState;
}

/** The state machine. It is pure, and returns `armState` itself for an input that does not apply. */
export function getNextState(
  armState: ArmState,
  input: AlarmInput,
  environment: Environment,
): ArmState {
  const { state } = armState;
  const isDisarmed = state === 'Disarmed';
  switch (input.type) {
    case 'processStarted':
      return restoreState(armState, input, environment);
    case 'armRequested':
      return isDisarmed
        ? startCountdown(input.settings, environment)
        : armState;
    case 'scheduleStarted':
      return isDisarmed
        ? startScheduledArming(
            input.settings,
            input.wasJustPluggedIn,
            environment,
          )
        : armState;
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
        : setProblem(armState, 'serviceNotRunning', true);
    case 'deadlineReached':
      return applyDeadline(armState, environment);
    case 'pocketEntered':
      return enterPocket(armState, input.isFirstReading, environment);
    case 'phoneSettled':
      return armState.isStartDeferred
        ? enterArmed(armState, environment)
        : armState;
    case 'triggerFired':
      return fireTrigger(armState, input.trigger, environment);
    case 'callStateChanged':
      return isRinging(armState)
        ? updateRinging(armState, environment)
        : armState;
    case 'pinRejected':
      return requiresAuthentication(armState)
        ? rejectPin(armState, environment)
        : armState;
    case 'authenticated':
      return isDisarmed ? armState : DISARMED_STATE;
    case 'photoSaved':
      return attachPhoto(armState, input.photo);
    case 'problemChanged':
      return isDisarmed
        ? armState
        : setProblem(armState, input.problem, input.isPresent);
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
