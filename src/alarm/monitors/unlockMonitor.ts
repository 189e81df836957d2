import { isSecureUnlock } from '../devicePredicates';
import type { Effect } from '../effectRunner';
import type { EngineContext } from '../EngineContext';
import { acceptAuthentication } from '../pin/authenticator';
import { canStopOnUnlock } from '../statePredicates';
import { subscribeToDeviceChanges } from './deviceChanges';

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
