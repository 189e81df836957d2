import type { ArmState } from '../../store/schemas/armState';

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

/** A trigger that fires now opens an event. */
export function isMonitoring({ state, isStartDeferred }: ArmState): boolean {
  return state === 'Armed' && !isStartDeferred;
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
