import type { ArmState } from '../../store/schemas/armState';
import type {
  PendingReason,
  Problem,
  ProtectionStatus,
  Trigger,
} from '../../types/alarm';
import {
  findPendingReason,
  isTriggered,
  requiresAuthentication,
} from '../stateMachine/statePredicates';
import { TRIGGER_DEFINITIONS } from '../triggers/triggerDefinitions';

/** The problems with which nothing would ring, whichever trigger is active. */
const DISABLING_PROBLEMS: Problem[] = ['serviceNotRunning', 'sirenMuted'];

export interface Protection {
  status: ProtectionStatus;
  /** The problem or the owner's next step. Null only for `protected`. */
  reason:
    Problem | Exclude<PendingReason, 'noEarphones'> | 'noUsableTrigger' | null;
}

export function hasTriggerFailed(
  trigger: Trigger,
  { problems }: ArmState,
): boolean {
  return (
    TRIGGER_DEFINITIONS[trigger].startCondition === 'stationary' &&
    problems.includes('motionNotWorking')
  );
}

export function hasWorkingTrigger(armState: ArmState): boolean {
  return armState.activeTriggers.some(
    trigger => !hasTriggerFailed(trigger, armState),
  );
}

/** The one answer to "would it ring?", for every surface. `armState` is not Disarmed. */
export function getProtection(armState: ArmState): Protection {
  const { problems } = armState;
  const disablingProblem = DISABLING_PROBLEMS.find(problem =>
    problems.includes(problem),
  );
  if (disablingProblem) {
    return { status: 'unprotected', reason: disablingProblem };
  }
  if (isTriggered(armState) || hasWorkingTrigger(armState)) {
    return problems.length > 0
      ? { status: 'degraded', reason: problems[0] }
      : { status: 'protected', reason: null };
  }
  if (problems.includes('motionNotWorking')) {
    return { status: 'unprotected', reason: 'motionNotWorking' };
  }
  const pendingReason = findPendingReason(armState);
  return pendingReason
    ? { status: 'pending', reason: pendingReason }
    : { status: 'unprotected', reason: 'noUsableTrigger' };
}

/** Whether a trigger would sound the siren now, or has. */
export function isProtecting(armState: ArmState): boolean {
  const { status } = getProtection(armState);
  return (
    requiresAuthentication(armState) &&
    (status === 'protected' || status === 'degraded')
  );
}

/** The warning promises a siren only while moving the phone would sound one. */
export function getMovementWarningKey(
  armState: ArmState,
): 'protection.warning' | 'protection.shortWarning' {
  const detectsMovement =
    armState.activeTriggers.includes('motion') &&
    !hasTriggerFailed('motion', armState);
  return detectsMovement ? 'protection.warning' : 'protection.shortWarning';
}
