import type { EngineContext } from '../engine/EngineContext';
import type { AuthenticationMethod } from '../stateMachine/AlarmInput';
import { canStopByFingerprint } from '../stateMachine/statePredicates';
import { addFailedAttempt, getLockoutRemainingMs } from './lockout';
import { matchesCredential } from './pinCredential';

export type PinResult = 'accepted' | 'rejected' | 'lockedOut';

/** Resets the shared fail count, and disarms the phone if it is armed. */
export function acceptAuthentication(
  { stores, dispatch }: EngineContext,
  method: AuthenticationMethod,
): void {
  stores.pinAttempts.saveWithRetry({ failCount: 0, lockout: null });
  dispatch({ type: 'authenticated', method });
}

export function submitPin(context: EngineContext, pin: string): PinResult {
  const { platform, stores, dispatch } = context;
  const attempts = stores.pinAttempts.getState();
  if (getLockoutRemainingMs(attempts, platform.clock) > 0) {
    return 'lockedOut';
  }
  const { credential } = stores.pin.getState();
  if (credential && matchesCredential(pin, credential)) {
    acceptAuthentication(context, 'pin');
    return 'accepted';
  }
  stores.pinAttempts.saveWithRetry(addFailedAttempt(attempts, platform.clock));
  dispatch({ type: 'pinRejected' });
  return 'rejected';
}

export async function promptFingerprint(context: EngineContext): Promise<void> {
  const { platform, stores, i18n } = context;
  const armState = stores.armState.getState();
  if (!canStopByFingerprint(armState)) {
    return;
  }
  const isOwner = await platform.biometrics.authenticateOwner({
    title: i18n.t('fingerprintPrompt.title'),
    cancelLabel: i18n.t('fingerprintPrompt.usePin'),
  });
  // The prompt cannot be canceled, so its result may arrive during a later arming.
  if (isOwner && stores.armState.getState().armedAt === armState.armedAt) {
    acceptAuthentication(context, 'fingerprint');
  }
}
