import { isSecureUnlock, subscribeToDeviceChanges } from '../deviceState';
import type { Effect } from '../engine/effects';
import type { EngineContext } from '../engine/EngineContext';
import { acceptAuthentication } from '../pin/authenticator';
import { canStopOnUnlock } from '../stateMachine/statePredicates';

export function handleSecureUnlock(context: EngineContext): void {
  if (canStopOnUnlock(context.stores.armState.getState())) {
    acceptAuthentication(context, 'deviceUnlock');
  }
}

export function createUnlockMonitor(context: EngineContext): Effect {
  return {
    name: 'unlock monitor',
    isNeeded: canStopOnUnlock,
    startEffect: () =>
      subscribeToDeviceChanges(context.platform, (previous, current) => {
        if (isSecureUnlock(previous, current)) {
          handleSecureUnlock(context);
        }
      }),
  };
}
