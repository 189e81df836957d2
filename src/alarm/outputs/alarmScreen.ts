import { runIsolated } from '../../async/runIsolated';
import { subscribeToDeviceState } from '../deviceState';
import type { Effect, EngineContext } from '../engine/EngineContext';
import { isRinging, isTriggered } from '../stateMachine/statePredicates';

/** Launches the alarm screen at Grace and at Ringing, then at each screen-on and call end. */
export function createAlarmScreenOutput({ platform }: EngineContext): Effect {
  const { alarmService, appVisibility, deviceMonitor, errorLog } = platform;

  let wasRinging: boolean | undefined;

  function showAlarmScreen(): void {
    if (
      !appVisibility.isForeground() &&
      deviceMonitor.getState().callState === 'idle'
    ) {
      runIsolated(errorLog, 'show alarm screen', () =>
        alarmService.showAlarmScreen(),
      );
    }
  }

  return {
    name: 'alarm screen',
    isNeeded: isTriggered,
    updateEffect(armState) {
      if (isRinging(armState) !== wasRinging) {
        wasRinging = isRinging(armState);
        showAlarmScreen();
      }
    },
    startEffect() {
      wasRinging = undefined;
      return subscribeToDeviceState(platform, (current, previous) => {
        if (
          (!previous.isScreenOn && current.isScreenOn) ||
          previous.callState !== current.callState
        ) {
          showAlarmScreen();
        }
      });
    },
  };
}
