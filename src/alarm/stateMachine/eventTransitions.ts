import type { ArmState } from '../../store/schemas/armState';
import type { AlarmEvent, OpenEvent } from '../../store/schemas/events';
import type { Trigger } from '../../types/alarm';
import { TRIGGER_DEFINITIONS } from '../triggers/triggerDefinitions';
import type {
  AlarmInput,
  AuthenticationMethod,
  TransitionFacts,
} from './AlarmInput';
import { startRinging } from './ringingTransitions';
import { isRinging } from './statePredicates';

type EventTrigger = OpenEvent['trigger'];

const OUTCOME_BY_METHOD: Record<AuthenticationMethod, AlarmEvent['outcome']> = {
  pin: 'PinStop',
  fingerprint: 'BiometricStop',
  deviceUnlock: 'UnlockStop',
};

export function openEvent(
  armState: ArmState,
  trigger: EventTrigger,
  facts: TransitionFacts,
): ArmState {
  return {
    ...armState,
    hasTriggerFired: true,
    earlierCallState: facts.device.callState,
    event: {
      id: facts.newEventId,
      trigger,
      startedAt: facts.wallTimeMs,
      utcOffsetMs: facts.utcOffsetMs,
      startMs: facts.monotonicTimeMs,
      wrongPins: 0,
      photos: [],
      failedPhotoCount: 0,
      sirenStartMs: null,
    },
  };
}

/** Returns the event that `input` ended by changing `previous` into `next`, if any. */
export function getEndedEvent(
  previous: ArmState,
  next: ArmState,
  input: AlarmInput,
  { wallTimeMs, monotonicTimeMs }: TransitionFacts,
): AlarmEvent | null {
  if (previous.event === null || next.event !== null) {
    return null;
  }
  let outcome: AlarmEvent['outcome'] = 'AutoStop';
  if (input.type === 'authenticated') {
    outcome =
      previous.state === 'Grace'
        ? 'OwnerGrace'
        : OUTCOME_BY_METHOD[input.method];
  }
  const { startMs, sirenStartMs, ...event } = previous.event;
  const getDurationMs = (fromMs: number | null): number | null =>
    fromMs === null ? null : Math.max(0, monotonicTimeMs - fromMs);
  return {
    ...event,
    kind: 'alarm',
    endedAt: wallTimeMs,
    durationMs: getDurationMs(startMs),
    sirenDurationMs: getDurationMs(sirenStartMs),
    outcome,
    isSeen: false,
  };
}

/** A second trigger renames the event if its change began within Grace or within its own debounce of the first. */
function shouldRenameEvent(
  { event, settings }: ArmState,
  trigger: Trigger,
  debounceMs: number,
  { monotonicTimeMs }: TransitionFacts,
): boolean {
  if (
    event === null ||
    event.startMs === null ||
    event.trigger === 'wrongPin'
  ) {
    return false;
  }
  const changeDelayMs = monotonicTimeMs - debounceMs - event.startMs;
  return (
    changeDelayMs <= Math.max(settings.graceSeconds * 1000, debounceMs) &&
    TRIGGER_DEFINITIONS[trigger].loggingPriority >
      TRIGGER_DEFINITIONS[event.trigger].loggingPriority
  );
}

export function fireTrigger(
  armState: ArmState,
  trigger: Trigger,
  debounceMs: number,
  facts: TransitionFacts,
): ArmState {
  if (!armState.activeTriggers.includes(trigger)) {
    return armState;
  }
  if (armState.state === 'Armed') {
    return {
      ...openEvent(armState, trigger, facts),
      state: 'Grace',
      graceDeadlineMs:
        facts.monotonicTimeMs + armState.settings.graceSeconds * 1000,
    };
  }
  return shouldRenameEvent(armState, trigger, debounceMs, facts)
    ? changeOpenEvent(armState, { trigger })
    : armState;
}

export function rejectPin(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  const opened = armState.event
    ? armState
    : openEvent(armState, 'wrongPin', facts);
  const counted = changeOpenEvent(opened, {
    wrongPins: (armState.event?.wrongPins ?? 0) + 1,
  });
  return isRinging(armState) ? counted : startRinging(counted, facts);
}

export function changeOpenEvent(
  armState: ArmState,
  changes: Partial<OpenEvent>,
): ArmState {
  return {
    ...armState,
    event: armState.event && { ...armState.event, ...changes },
  };
}
