import type { Effect } from '../effectRunner';
import type { EngineContext } from '../EngineContext';
import { isRinging } from '../statePredicates';
import { subscribeToDeviceChanges } from './deviceChanges';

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
