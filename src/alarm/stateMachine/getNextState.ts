import { DISARMED_STATE, type ArmState } from '../../store/schemas/armState';
import type { AlarmInput, TransitionFacts } from './AlarmInput';
import {
  applyAuthentication,
  failArming,
  startCountdown,
  startScheduledArming,
  updateArmed,
  updateCountdown,
} from './armingTransitions';
import { changeOpenEvent, fireTrigger, rejectPin } from './eventTransitions';
import { restoreState } from './restoreTransition';
import { getRingingDeadlineMs, updateTriggered } from './ringingTransitions';
import {
  canScheduleDisarm,
  isTriggered,
  requiresAuthentication,
} from './statePredicates';
import { getPocketDeadlineMs, setProblemPresence } from './triggerTransitions';

function applyInput(
  armState: ArmState,
  input: AlarmInput,
  facts: TransitionFacts,
): ArmState {
  const { state } = armState;
  const isDisarmed = state === 'Disarmed';
  switch (input.type) {
    case 'refreshRequested':
      return armState;
    case 'processStarted':
      return restoreState(armState, input, facts);
    case 'armRequested':
      return isDisarmed ? startCountdown(input.settings, facts) : armState;
    case 'scheduleStarted':
      return isDisarmed
        ? startScheduledArming(input.settings, input.occurrenceIds, facts)
        : armState;
    case 'scheduleExtended':
      return armState.isScheduled
        ? { ...armState, scheduleOccurrenceIds: input.occurrenceIds }
        : armState;
    case 'scheduleEnded':
      return canScheduleDisarm(armState) ? DISARMED_STATE : armState;
    case 'countdownCanceled':
      return state === 'Countdown' ? DISARMED_STATE : armState;
    case 'armingFailureDismissed':
      return isDisarmed ? DISARMED_STATE : armState;
    case 'serviceRefused':
      return input.isArming && !isTriggered(armState)
        ? failArming('serviceRefused', facts)
        : setProblemPresence(armState, 'serviceNotRunning', true);
    case 'triggerFired':
      return fireTrigger(armState, input.trigger, input.debounceMs ?? 0, facts);
    case 'pinRejected':
      return requiresAuthentication(armState)
        ? rejectPin(armState, facts)
        : armState;
    case 'authenticated':
      return isDisarmed
        ? armState
        : applyAuthentication(armState, input.method);
    case 'openEventChanged':
      return armState.event?.id === input.eventId
        ? changeOpenEvent(armState, input.changes)
        : armState;
    case 'problemChanged':
      return isDisarmed
        ? armState
        : setProblemPresence(armState, input.problem, input.isPresent);
  }
}

/** Applies what follows from the time and the device, whichever input arrived. */
function applyFacts(previous: ArmState, facts: TransitionFacts): ArmState {
  if (previous.state === 'Disarmed') {
    return previous;
  }
  const armState = setProblemPresence(
    setProblemPresence(
      { ...previous, wasDeviceLocked: facts.device.isDeviceLocked },
      'sirenMuted',
      facts.device.isAlarmMuted,
    ),
    'storageFailing',
    facts.hasPendingWrites,
  );
  if (isTriggered(armState)) {
    return updateTriggered(armState, facts);
  }
  return armState.state === 'Countdown'
    ? updateCountdown(armState, facts)
    : updateArmed(armState, facts);
}

/** The state machine. It is pure, and returns `armState` itself when nothing changes. */
export function getNextState(
  armState: ArmState,
  input: AlarmInput,
  facts: TransitionFacts,
): ArmState {
  const next = applyFacts(applyInput(armState, input, facts), facts);
  return JSON.stringify(next) === JSON.stringify(armState) ? armState : next;
}

/** Returns the monotonic time at which the state next changes by itself, or Infinity for never. */
export function getNextDeadlineMs(armState: ArmState): number {
  switch (armState.state) {
    case 'Disarmed':
      return Infinity;
    case 'Countdown':
      return armState.countdownDeadlineMs;
    case 'Armed':
      return armState.firstUnlockDeadlineMs ?? getPocketDeadlineMs(armState);
    case 'Grace':
      return armState.graceDeadlineMs;
    case 'Ringing':
    case 'Lockout':
      return getRingingDeadlineMs(armState);
  }
}
