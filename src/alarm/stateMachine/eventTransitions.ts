import type { ArmState } from '../../store/schemas/armState';
import type {
  AlarmEvent,
  IntruderPhoto,
  OpenEvent,
} from '../../store/schemas/events';
import type { Trigger } from '../../types/alarm';
import { TRIGGER_DEFINITIONS } from '../triggers/triggerDefinitions';
import type {
  AlarmInput,
  AuthenticationMethod,
  TransitionFacts,
} from './AlarmInput';
import { startRinging } from './ringingTransitions';
import { isMonitoring, isRinging } from './statePredicates';

type EventTrigger = OpenEvent['trigger'];

const OUTCOME_BY_METHOD: Record<AuthenticationMethod, AlarmEvent['outcome']> = {
  pin: 'PinStop',
  fingerprint: 'BiometricStop',
  deviceUnlock: 'UnlockStop',
};

export function openEvent(
  trigger: EventTrigger,
  { newEventId, wallTimeMs }: TransitionFacts,
): OpenEvent {
  return {
    id: newEventId,
    trigger,
    startedAt: wallTimeMs,
    wrongPins: 0,
    photos: [],
  };
}

/** Returns the event that `input` ended by changing `previous` into `next`, if any. */
export function getEndedEvent(
  previous: ArmState,
  next: ArmState,
  input: AlarmInput,
  { wallTimeMs }: TransitionFacts,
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
  return { ...previous.event, kind: 'alarm', endedAt: wallTimeMs, outcome };
}

export function fireTrigger(
  armState: ArmState,
  trigger: Trigger,
  facts: TransitionFacts,
): ArmState {
  const { state, event, settings } = armState;
  if (isMonitoring(armState)) {
    const grace: ArmState = {
      ...armState,
      state: 'Grace',
      event: openEvent(trigger, facts),
      graceDeadlineMs: facts.monotonicTimeMs + settings.graceSeconds * 1000,
    };
    return settings.graceSeconds === 0 ? startRinging(grace, facts) : grace;
  }
  if (
    state === 'Grace' &&
    event &&
    event.trigger !== 'wrongPin' &&
    TRIGGER_DEFINITIONS[trigger].loggingPriority >
      TRIGGER_DEFINITIONS[event.trigger].loggingPriority
  ) {
    return { ...armState, event: { ...event, trigger } };
  }
  return armState;
}

export function rejectPin(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  const event = armState.event ?? openEvent('wrongPin', facts);
  const counted = {
    ...armState,
    event: { ...event, wrongPins: event.wrongPins + 1 },
  };
  if (!isRinging(armState)) {
    return startRinging(counted, facts);
  }
  return facts.isLockedOut ? { ...counted, state: 'Lockout' } : counted;
}

export function attachPhoto(
  armState: ArmState,
  photo: IntruderPhoto,
): ArmState {
  const { event } = armState;
  return event?.id === photo.eventId
    ? { ...armState, event: { ...event, photos: [...event.photos, photo] } }
    : armState;
}
