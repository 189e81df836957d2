import { subscribeToDeviceState } from '../deviceState';
import type { Effect, EngineContext } from '../engine/EngineContext';
import {
  isTriggered,
  requiresAuthentication,
} from '../stateMachine/statePredicates';

/** Reports an unlock with the device credential. A swipe changes no `isDeviceLocked`, so it never counts. */
export function createUnlockMonitor({
  platform,
  stores,
  dispatch,
}: EngineContext): Effect {
  return {
    name: 'unlock monitor',
    isNeeded: armState =>
      requiresAuthentication(armState) && armState.settings.stopOnUnlock,
    startEffect() {
      // Face unlock accepts the owner with the lock screen still showing. That holds until the screen turns off.
      let isOwnerAccepted = false;
      return subscribeToDeviceState(platform, (current, previous) => {
        const isUnlock =
          previous.isDeviceLocked &&
          !current.isDeviceLocked &&
          current.isDeviceSecure;
        isOwnerAccepted =
          (isOwnerAccepted || isUnlock) &&
          current.isScreenOn &&
          !current.isDeviceLocked;
        if (
          (isOwnerAccepted && !current.isKeyguardLocked) ||
          (isUnlock && isTriggered(stores.armState.getState()))
        ) {
          isOwnerAccepted = false;
          dispatch({ type: 'authenticated', method: 'deviceUnlock' });
        }
      });
    },
  };
}
