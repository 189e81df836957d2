import type { DeviceState } from '../../platform/device';
import {
  DISARMED_STATE,
  type ArmingFailure,
  type ArmState,
  type Baseline,
  type EffectiveSettings,
  type Problem,
} from '../../store/armStateStore';
import { isPhoneInUse } from '../deviceState';
import { MOTION_BASELINE_MS } from '../triggers/motionDetector';
import {
  getUsableTriggers,
  TRIGGERS_REPLACED_BY_POCKET,
} from '../triggers/triggerDefinitions';
import type { Environment } from './AlarmInput';

export const POCKET_WAIT_MS = 15_000;

export function failArming(armingFailure: ArmingFailure): ArmState {
  return { ...DISARMED_STATE, armingFailure };
}

export function setProblem(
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
  environment: Environment,
): boolean {
  return (
    settings.triggers.pocket &&
    environment.hasProximitySensor &&
    !environment.isProximityNear
  );
}

/** Enters Armed with new baselines and the triggers that are usable now, which may be none. */
function armUsableTriggers(
  armState: ArmState,
  environment: Environment,
): ArmState {
  const { armedAt, isScheduled, settings, problems } = armState;
  const skipsPocket = isPocketMissing(armState, environment);
  const toggles = skipsPocket
    ? { ...settings.triggers, pocket: false }
    : settings.triggers;
  const armed: ArmState = {
    ...DISARMED_STATE,
    state: 'Armed',
    armedAt,
    isScheduled,
    settings,
    // A new motion monitor, if there is one, reports the sensor again.
    problems: problems.filter(problem => problem !== 'motionNotWorking'),
    activeTriggers: getUsableTriggers(toggles, environment),
    baseline: captureBaseline(environment.device),
    motionStartMs: environment.monotonicTimeMs,
  };
  return setProblem(armed, 'pocketNotDetected', skipsPocket);
}

/** Enters Armed with new baselines. Motion is the fallback when no trigger is usable. */
export function enterArmed(
  armState: ArmState,
  environment: Environment,
): ArmState {
  const armed = armUsableTriggers(armState, environment);
  return armed.activeTriggers.length === 0 ? addMotionTrigger(armed) : armed;
}

/** Enters Armed with the triggers held until the `phoneSettled` input. */
export function enterDeferredStart(
  armState: ArmState,
  environment: Environment,
): ArmState {
  // The pocket is checked when the triggers start.
  const armed = enterArmed(armState, { ...environment, isProximityNear: true });
  return { ...armed, isStartDeferred: true };
}

export function startCountdown(
  settings: EffectiveSettings,
  environment: Environment,
): ArmState {
  const activeTriggers = getUsableTriggers(settings.triggers, environment);
  if (activeTriggers.length === 0) {
    return failArming('noUsableTrigger');
  }
  const countdownDeadlineMs =
    environment.monotonicTimeMs + settings.countdownSeconds * 1000;
  return {
    ...DISARMED_STATE,
    state: 'Countdown',
    armedAt: environment.wallTimeMs,
    settings,
    activeTriggers,
    countdownDeadlineMs,
    motionStartMs: countdownDeadlineMs - MOTION_BASELINE_MS,
  };
}

export function finishCountdown(
  armState: ArmState,
  environment: Environment,
): ArmState {
  if (isPocketMissing(armState, environment) && !armState.isWaitingForPocket) {
    return {
      ...armState,
      isWaitingForPocket: true,
      countdownDeadlineMs: environment.monotonicTimeMs + POCKET_WAIT_MS,
    };
  }
  const armed = armUsableTriggers(
    { ...armState, armedAt: environment.wallTimeMs },
    environment,
  );
  return armed.activeTriggers.length === 0
    ? failArming('noUsableTrigger')
    : armed;
}

export function startScheduledArming(
  settings: EffectiveSettings,
  wasJustPluggedIn: boolean,
  environment: Environment,
): ArmState {
  if (getUsableTriggers(settings.triggers, environment).length === 0) {
    return failArming('noUsableTrigger');
  }
  const scheduled = {
    ...DISARMED_STATE,
    armedAt: environment.wallTimeMs,
    isScheduled: true,
    settings,
  };
  // An owner who has just attached the charger is still holding the phone.
  return wasJustPluggedIn || isPhoneInUse(environment.device)
    ? enterDeferredStart(scheduled, environment)
    : enterArmed(scheduled, environment);
}

export function enterPocket(
  armState: ArmState,
  isFirstReading: boolean,
  environment: Environment,
): ArmState {
  if (armState.isWaitingForPocket) {
    return finishCountdown(armState, environment);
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
    trigger => !TRIGGERS_REPLACED_BY_POCKET.includes(trigger),
  );
  return setProblem(
    { ...armState, activeTriggers: [...keptTriggers, 'pocket'] },
    'pocketNotDetected',
    false,
  );
}
