import type { ArmState } from '../../store/schemas/armState';
import type { TriggerToggles } from '../../store/schemas/triggers';
import {
  PROBLEMS,
  TRIGGERS,
  type PendingReason,
  type Problem,
  type Trigger,
} from '../../types/alarm';
import { isPhoneInUse } from '../deviceState';
import {
  getUnavailableReason,
  TRIGGER_DEFINITIONS,
} from '../triggers/triggerDefinitions';
import type { TransitionFacts } from './AlarmInput';
import { needsAccelerometer } from './statePredicates';

const POCKET_WAIT_MS = 15_000;

/** Keeps `problems` in the order of `PROBLEMS`, so that the first is the most serious. */
export function setProblemPresence(
  armState: ArmState,
  problem: Problem,
  isPresent: boolean,
): ArmState {
  const problems = PROBLEMS.filter(other =>
    other === problem ? isPresent : armState.problems.includes(other),
  );
  return { ...armState, problems };
}

/** Returns Infinity unless a manual arming waits for the pocket. */
export function getPocketDeadlineMs({
  startMode,
  pendingTriggers,
  countdownDeadlineMs,
}: ArmState): number {
  return startMode === 'manual' && pendingTriggers.pocket === 'notInPocket'
    ? countdownDeadlineMs + POCKET_WAIT_MS
    : Infinity;
}

/** A trigger that needs no accelerometer does not wait for one that is absent or has failed. */
function isStationaryOrUnknown(
  { problems }: ArmState,
  facts: TransitionFacts,
): boolean {
  return (
    facts.isStationary ||
    !facts.hasAccelerometer ||
    problems.includes('motionNotWorking')
  );
}

/** A manual arming waits until a deadline, an automatic one until the phone lies uncovered. */
function hasPocketWaitEnded(
  armState: ArmState,
  facts: TransitionFacts,
): boolean {
  if (armState.startMode === 'manual') {
    return (
      !facts.isProximityNear &&
      facts.monotonicTimeMs >= getPocketDeadlineMs(armState)
    );
  }
  return (
    armState.pendingTriggers.pocket === 'notInPocket' &&
    facts.stableProximity === 'far' &&
    isStationaryOrUnknown(armState, facts)
  );
}

/** The owner's switches, with Motion on where it replaces the pocket or auto-stop has added it. */
function getTogglesInForce({
  settings: { triggers },
  activeTriggers,
  problems,
}: ArmState): TriggerToggles {
  const isPocketReplaced = problems.includes('pocketNotDetected');
  return {
    ...triggers,
    pocket: triggers.pocket && !isPocketReplaced,
    motion:
      triggers.motion || isPocketReplaced || activeTriggers.includes('motion'),
  };
}

/** Returns what `trigger` itself waits for, or null once its start condition holds. */
function getOwnPendingReason(
  trigger: Trigger,
  armState: ArmState,
  facts: TransitionFacts,
): PendingReason | null {
  const isManual = armState.startMode === 'manual';
  switch (TRIGGER_DEFINITIONS[trigger].startCondition) {
    case 'none':
      return null;
    case 'stationary':
      // Carried away joins a Motion that did not wait, as after auto-stop.
      return facts.isStationary || armState.activeTriggers.includes('motion')
        ? null
        : 'phoneMoving';
    case 'stationaryIfAutomatic':
      return isManual || isStationaryOrUnknown(armState, facts)
        ? null
        : 'phoneMoving';
    case 'covered': {
      const isCovered = isManual
        ? facts.isProximityNear
        : facts.stableProximity === 'near';
      return isCovered ? null : 'notInPocket';
    }
  }
}

/** Returns what keeps every trigger from starting, if anything does. */
function getCommonPendingReason(
  { state, startMode, firstUnlockDeadlineMs }: ArmState,
  { device }: TransitionFacts,
): PendingReason | null {
  if (state === 'Countdown') {
    return 'countdown';
  }
  return startMode === 'automatic' &&
    (isPhoneInUse(device) || firstUnlockDeadlineMs !== null)
    ? 'phoneInUse'
    : null;
}

/** Decides whether a trigger that is not active is left out, starts now, or waits and for what. */
function getStartDecision(
  trigger: Trigger,
  armState: ArmState,
  facts: TransitionFacts,
): 'off' | 'start' | PendingReason {
  const toggles = getTogglesInForce(armState);
  const unavailableReason = getUnavailableReason(trigger, toggles, facts);
  if (
    !toggles[trigger] ||
    unavailableReason === 'noSensor' ||
    unavailableReason === 'motionOff' ||
    unavailableReason === 'replacedByPocket'
  ) {
    return 'off';
  }
  const commonReason = getCommonPendingReason(armState, facts);
  // Earbuds connect as their owner walks past, so `noEarphones` is final once the triggers start.
  if (armState.pendingTriggers[trigger] === 'noEarphones') {
    return 'noEarphones';
  }
  if (unavailableReason === 'noEarphones') {
    return commonReason ?? 'noEarphones';
  }
  return (
    unavailableReason ??
    commonReason ??
    getOwnPendingReason(trigger, armState, facts) ??
    'start'
  );
}

/** Activates each pending trigger whose condition holds, with its baseline, and records why the others wait. */
export function startPendingTriggers(
  previous: ArmState,
  facts: TransitionFacts,
): ArmState {
  const armState = hasPocketWaitEnded(previous, facts)
    ? setProblemPresence(previous, 'pocketNotDetected', true)
    : previous;
  const next: ArmState = {
    ...armState,
    activeTriggers: [],
    pendingTriggers: {},
  };
  for (const trigger of TRIGGERS) {
    if (armState.activeTriggers.includes(trigger)) {
      next.activeTriggers.push(trigger);
      continue;
    }
    const decision = getStartDecision(trigger, armState, facts);
    if (decision === 'start') {
      next.activeTriggers.push(trigger);
      next.baseline = {
        ...next.baseline,
        ...TRIGGER_DEFINITIONS[trigger].captureBaseline?.(facts.device),
      };
    } else if (decision !== 'off') {
      next.pendingTriggers[trigger] = decision;
    }
  }
  // Only a running accelerometer can report that it works again.
  return needsAccelerometer(next)
    ? next
    : setProblemPresence(next, 'motionNotWorking', false);
}

/** Makes every trigger pending again, for an owner who has just unlocked the phone. */
export function resetTriggers(armState: ArmState): ArmState {
  return setProblemPresence(
    {
      ...armState,
      state: 'Armed',
      startMode: 'automatic',
      activeTriggers: [],
      pendingTriggers: {},
      hasTriggerFired: false,
    },
    'pocketNotDetected',
    false,
  );
}
