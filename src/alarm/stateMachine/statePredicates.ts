import type { ArmState } from '../../store/schemas/armState';
import { PENDING_REASONS, type PendingReason } from '../../types/alarm';

/** Ringing, or Lockout, which is Ringing with the keypad disabled. */
export function isRinging({ state }: ArmState): boolean {
  return state === 'Ringing' || state === 'Lockout';
}

/** A trigger has fired and its event is open. */
export function isTriggered(armState: ArmState): boolean {
  return armState.state === 'Grace' || isRinging(armState);
}

/** The owner must authenticate to reach the rest of the app. */
export function requiresAuthentication(armState: ArmState): boolean {
  return armState.state === 'Armed' || isTriggered(armState);
}

/** Once a trigger has fired, the phone may be in a thief's hands, and a rule's end leaves it armed. */
export function canScheduleDisarm({
  isScheduled,
  hasTriggerFired,
}: ArmState): boolean {
  return isScheduled && !hasTriggerFired;
}

/** Motion is active, or a pending trigger depends on whether the phone is stationary. */
export function needsAccelerometer({
  activeTriggers,
  pendingTriggers,
}: ArmState): boolean {
  return (
    activeTriggers.includes('motion') ||
    pendingTriggers.motion === 'countdown' ||
    Object.values(pendingTriggers).some(
      reason => reason === 'phoneMoving' || reason === 'notInPocket',
    )
  );
}

/** Returns the first reason, in the order of `PENDING_REASONS`, of a trigger that can still start. */
export function findPendingReason({
  pendingTriggers,
}: ArmState): Exclude<PendingReason, 'noEarphones'> | null {
  const reason = PENDING_REASONS.find(candidate =>
    Object.values(pendingTriggers).includes(candidate),
  );
  return reason === undefined || reason === 'noEarphones' ? null : reason;
}

export function isSirenAudible(armState: ArmState): boolean {
  return isRinging(armState) && armState.callPauseStartMs === null;
}

export function isServiceNotRunning({ problems }: ArmState): boolean {
  return problems.includes('serviceNotRunning');
}

export function canStopOnUnlock(armState: ArmState): boolean {
  return isTriggered(armState) && armState.settings.stopOnUnlock;
}

export function canStopByFingerprint(armState: ArmState): boolean {
  return requiresAuthentication(armState) && armState.settings.biometricEnabled;
}
