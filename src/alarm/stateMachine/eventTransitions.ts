import type { ArmState } from '../../store/armStateStore';
import type {
  AlarmEvent,
  IntruderPhoto,
  OpenEvent,
} from '../../store/eventSchema';
import type { Trigger } from '../../types/alarm';
import type {
  AlarmInput,
  AuthenticationMethod,
  Environment,
} from './AlarmInput';
import { startRinging } from './ringingTransitions';
import { isMonitoring, isRinging } from './statePredicates';

type EventTrigger = OpenEvent['trigger'];

// People lift a phone to unplug it, so the second trigger describes the event better.
const GENERIC_TRIGGERS: readonly EventTrigger[] = ['motion', 'screen'];
const SPECIFIC_TRIGGERS: readonly EventTrigger[] = [
  'charger',
  'sim',
  'earphones',
  'airplane',
];

const OUTCOME_BY_METHOD: Record<AuthenticationMethod, AlarmEvent['outcome']> = {
  pin: 'PinStop',
  fingerprint: 'BiometricStop',
  deviceUnlock: 'UnlockStop',
};

export function openEvent(
  trigger: EventTrigger,
  { newEventId, wallTimeMs }: Environment,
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
  { wallTimeMs }: Environment,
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
  environment: Environment,
): ArmState {
  const { state, event, settings } = armState;
  if (isMonitoring(armState)) {
    const grace: ArmState = {
      ...armState,
      state: 'Grace',
      event: openEvent(trigger, environment),
      graceDeadlineMs:
        environment.monotonicTimeMs + settings.graceSeconds * 1000,
    };
    return settings.graceSeconds === 0
      ? startRinging(grace, environment)
      : grace;
  }
  if (
    state === 'Grace' &&
    event &&
    GENERIC_TRIGGERS.includes(event.trigger) &&
    SPECIFIC_TRIGGERS.includes(trigger)
  ) {
    return { ...armState, event: { ...event, trigger } };
  }
  return armState;
}

export function rejectPin(
  armState: ArmState,
  environment: Environment,
): ArmState {
  const event = armState.event ?? openEvent('wrongPin', environment);
  const counted = {
    ...armState,
    event: { ...event, wrongPins: event.wrongPins + 1 },
  };
  if (!isRinging(armState)) {
    return startRinging(counted, environment);
  }
  return environment.isLockedOut ? { ...counted, state: 'Lockout' } : counted;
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
