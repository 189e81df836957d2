import {
  DISARMED_STATE,
  type ArmingFailure,
  type ArmState,
  type EffectiveSettings,
} from '../../store/schemas/armState';
import { getUsableTriggers } from '../triggers/triggerDefinitions';
import type { AuthenticationMethod, TransitionFacts } from './AlarmInput';
import { findPendingReason } from './statePredicates';
import { resetTriggers, startPendingTriggers } from './triggerTransitions';

export function failArming(
  armingFailure: ArmingFailure,
  { wallTimeMs }: TransitionFacts,
): ArmState {
  return { ...DISARMED_STATE, armingFailure, armingFailedAt: wallTimeMs };
}

function createArming(
  settings: EffectiveSettings,
  { wallTimeMs, bootCount }: TransitionFacts,
): ArmState {
  return { ...DISARMED_STATE, settings, armedAt: wallTimeMs, bootCount };
}

export function startCountdown(
  settings: EffectiveSettings,
  facts: TransitionFacts,
): ArmState {
  if (getUsableTriggers(settings.triggers, facts).length === 0) {
    return failArming('noUsableTrigger', facts);
  }
  return {
    ...createArming(settings, facts),
    state: 'Countdown',
    countdownDeadlineMs:
      facts.monotonicTimeMs + settings.countdownSeconds * 1000,
  };
}

/** A rule arms with every trigger pending, and fails only when none can ever start. */
export function startScheduledArming(
  settings: EffectiveSettings,
  scheduleOccurrenceIds: string[],
  facts: TransitionFacts,
): ArmState {
  const armed = startPendingTriggers(
    {
      ...createArming(settings, facts),
      state: 'Armed',
      startMode: 'automatic',
      isScheduled: true,
      scheduleOccurrenceIds,
    },
    facts,
  );
  return armed.activeTriggers.length === 0 && findPendingReason(armed) === null
    ? failArming('noUsableTrigger', facts)
    : armed;
}

export function updateCountdown(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  return facts.monotonicTimeMs < armState.countdownDeadlineMs
    ? startPendingTriggers(armState, facts)
    : updateArmed(
        { ...armState, state: 'Armed', armedAt: facts.wallTimeMs },
        facts,
      );
}

export function updateArmed(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  const isUnlockInProgress =
    facts.monotonicTimeMs < (armState.firstUnlockDeadlineMs ?? 0);
  return startPendingTriggers(
    isUnlockInProgress
      ? armState
      : { ...armState, firstUnlockDeadlineMs: null },
    facts,
  );
}

export function applyAuthentication(
  armState: ArmState,
  method: AuthenticationMethod,
): ArmState {
  if (method !== 'deviceUnlock' || armState.state !== 'Armed') {
    return DISARMED_STATE;
  }
  if (armState.firstUnlockDeadlineMs !== null) {
    return armState;
  }
  return armState.isScheduled ? resetTriggers(armState) : DISARMED_STATE;
}
