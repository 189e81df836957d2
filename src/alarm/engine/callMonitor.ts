import { subscribeToDeviceChanges } from '../deviceState';
import { isRinging } from '../stateMachine/statePredicates';
import type { Effect } from './effects';
import type { EngineContext } from './EngineContext';

export function createCallMonitor({
  platform,
  dispatch,
}: EngineContext): Effect {
  return {
    name: 'call monitor',
    isNeeded: isRinging,
    startEffect: () =>
      subscribeToDeviceChanges(platform, (previous, current) => {
        if (previous.callState !== current.callState) {
          dispatch({ type: 'callStateChanged' });
        }
      }),
  };
}
