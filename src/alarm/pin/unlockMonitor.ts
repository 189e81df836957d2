import { isSecureUnlock, subscribeToDeviceState } from '../deviceState';
import type { Effect, EngineContext } from '../engine/EngineContext';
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
      subscribeToDeviceState(context.platform, (current, previous) => {
        if (isSecureUnlock(previous, current)) {
          handleSecureUnlock(context);
        }
      }),
  };
}
