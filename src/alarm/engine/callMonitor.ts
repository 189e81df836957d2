import { subscribeToDeviceState } from '../deviceState';
import { isRinging } from '../stateMachine/statePredicates';
import type { Effect, EngineContext } from './EngineContext';

export function createCallMonitor({
  platform,
  dispatch,
}: EngineContext): Effect {
  return {
    name: 'call monitor',
    isNeeded: isRinging,
    startEffect: () =>
      subscribeToDeviceState(platform, (current, previous) => {
        if (previous.callState !== current.callState) {
          dispatch({ type: 'callStateChanged' });
        }
      }),
  };
}
