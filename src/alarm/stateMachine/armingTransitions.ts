import type { DeviceState } from '../../platform/device';
import {
  DISARMED_STATE,
  type ArmingFailure,
  type ArmState,
  type Baseline,
  type EffectiveSettings,
  type Problem,
} from '../../store/schemas/armState';
import { isPhoneInUse } from '../deviceState';
import { MOTION_BASELINE_MS } from '../triggers/motionDetector';
import {
  getUsableTriggers,
  TRIGGER_DEFINITIONS,
} from '../triggers/triggerDefinitions';
import type { TransitionFacts } from './AlarmInput';

export const POCKET_WAIT_MS = 15_000;

export function failArming(armingFailure: ArmingFailure): ArmState {
  return { ...DISARMED_STATE, armingFailure };
}

export function setProblemPresence(
  armState: ArmState,
  problem: Problem,
  isPresent: boolean,
): ArmState {
  if (armState.problems.includes(problem) === isPresent) {
    return armState;
  }
  const otherProblems = armState.problems.filter(other => other !== problem);
  return {
    ...armState,
    problems: isPresent ? [...otherProblems, problem] : otherProblems,
  };
}

export function addMotionTrigger(armState: ArmState): ArmState {
  return armState.activeTriggers.includes('motion')
    ? armState
    : { ...armState, activeTriggers: ['motion', ...armState.activeTriggers] };
}

function captureBaseline({ simSlots, earphones }: DeviceState): Baseline {
  return {
    presentSimSlotIndexes: simSlots.flatMap((slot, slotIndex) =>
      slot === 'present' ? [slotIndex] : [],
    ),
    earphones,
  };
}

function isPocketMissing(
  { settings }: ArmState,
  facts: TransitionFacts,
): boolean {
  return (
    settings.triggers.pocket &&
    facts.hasProximitySensor &&
    !facts.isProximityNear
  );
}

/** Enters Armed with new baselines and the triggers that are usable now, which may be none. */
function armUsableTriggers(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  const { armedAt, isScheduled, settings, problems } = armState;
  const skipsPocket = isPocketMissing(armState, facts);
  const toggles = skipsPocket
    ? { ...settings.triggers, pocket: false }
    : settings.triggers;
  const armed: ArmState = {
    ...DISARMED_STATE,
    state: 'Armed',
    armedAt,
    isScheduled,
    settings,
    // A new accelerometer monitor, if there is one, reports the sensor again.
    problems: problems.filter(problem => problem !== 'motionNotWorking'),
    activeTriggers: getUsableTriggers(toggles, facts),
    baseline: captureBaseline(facts.device),
    motionStartMs: facts.monotonicTimeMs,
  };
  return setProblemPresence(armed, 'pocketNotDetected', skipsPocket);
}

/** Enters Armed with new baselines. Motion is the fallback when no trigger is usable. */
export function enterArmed(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  const armed = armUsableTriggers(armState, facts);
  return armed.activeTriggers.length === 0 ? addMotionTrigger(armed) : armed;
}

/** Enters Armed with the triggers held until the `phoneSettled` input. */
export function enterDeferredStart(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  // The pocket is checked when the triggers start.
  const armed = enterArmed(armState, { ...facts, isProximityNear: true });
  return { ...armed, isStartDeferred: true };
}

export function startCountdown(
  settings: EffectiveSettings,
  facts: TransitionFacts,
): ArmState {
  const activeTriggers = getUsableTriggers(settings.triggers, facts);
  if (activeTriggers.length === 0) {
    return failArming('noUsableTrigger');
  }
  const countdownDeadlineMs =
    facts.monotonicTimeMs + settings.countdownSeconds * 1000;
  return {
    ...DISARMED_STATE,
    state: 'Countdown',
    armedAt: facts.wallTimeMs,
    settings,
    activeTriggers,
    countdownDeadlineMs,
    motionStartMs: countdownDeadlineMs - MOTION_BASELINE_MS,
  };
}

export function finishCountdown(
  armState: ArmState,
  facts: TransitionFacts,
): ArmState {
  if (isPocketMissing(armState, facts) && !armState.isWaitingForPocket) {
    return {
      ...armState,
      isWaitingForPocket: true,
      countdownDeadlineMs: facts.monotonicTimeMs + POCKET_WAIT_MS,
    };
  }
  const armed = armUsableTriggers(
    { ...armState, armedAt: facts.wallTimeMs },
    facts,
  );
  return armed.activeTriggers.length === 0
    ? failArming('noUsableTrigger')
    : armed;
}

export function startScheduledArming(
  settings: EffectiveSettings,
  wasJustPluggedIn: boolean,
  facts: TransitionFacts,
): ArmState {
  if (getUsableTriggers(settings.triggers, facts).length === 0) {
    return failArming('noUsableTrigger');
  }
  const scheduled = {
    ...DISARMED_STATE,
    armedAt: facts.wallTimeMs,
    isScheduled: true,
    settings,
  };
  // An owner who has just attached the charger is still holding the phone.
  return wasJustPluggedIn || isPhoneInUse(facts.device)
    ? enterDeferredStart(scheduled, facts)
    : enterArmed(scheduled, facts);
}

export function enterPocket(
  armState: ArmState,
  isFirstReading: boolean,
  facts: TransitionFacts,
): ArmState {
  if (armState.isWaitingForPocket) {
    return finishCountdown(armState, facts);
  }
  // An arming without a countdown gets the sensor's first reading only after it entered Armed.
  const wasInPocketAtArming =
    isFirstReading &&
    armState.state === 'Armed' &&
    armState.problems.includes('pocketNotDetected');
  if (!wasInPocketAtArming) {
    return armState;
  }
  const keptTriggers = armState.activeTriggers.filter(
    trigger => !TRIGGER_DEFINITIONS[trigger].isReplacedByPocket,
  );
  return setProblemPresence(
    { ...armState, activeTriggers: [...keptTriggers, 'pocket'] },
    'pocketNotDetected',
    false,
  );
}
