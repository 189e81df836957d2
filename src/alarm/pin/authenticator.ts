import { shallow } from 'zustand/vanilla/shallow';
import type { EngineContext } from '../engine/EngineContext';
import { canStopByFingerprint } from '../stateMachine/statePredicates';
import {
  addFailedAttempt,
  getLockoutRemainingMs,
  updateAttempts,
} from './lockout';
import { matchesCredential } from './pinCredential';

export type PinResult = 'accepted' | 'rejected' | 'lockedOut';

export function resetAttempts({ stores }: EngineContext): void {
  stores.pinAttempts.saveWithRetry({
    failCount: 0,
    lockout: null,
    failCountExpiry: null,
  });
}

/** Applies the passage of time, a clock change or a reboot to the stored attempts. */
export function refreshAttempts({ platform, stores }: EngineContext): void {
  const attempts = stores.pinAttempts.getState();
  const updated = updateAttempts(
    attempts,
    stores.armState.getState().state === 'Disarmed',
    platform.clock,
  );
  if (!shallow(updated, attempts)) {
    stores.pinAttempts.saveWithRetry(updated);
  }
}

export function submitPin(context: EngineContext, pin: string): PinResult {
  const { platform, stores, dispatch } = context;
  refreshAttempts(context);
  const attempts = stores.pinAttempts.getState();
  if (getLockoutRemainingMs(attempts, platform.clock) > 0) {
    return 'lockedOut';
  }
  const { credential } = stores.pin.getState();
  if (credential && matchesCredential(pin, credential)) {
    dispatch({ type: 'authenticated', method: 'pin' });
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
    context.dispatch({ type: 'authenticated', method: 'fingerprint' });
  }
}
