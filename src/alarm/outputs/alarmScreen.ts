import { runIsolated } from '../../async/runIsolated';
import { subscribeToDeviceChanges } from '../deviceState';
import type { Effect } from '../engine/effects';
import type { EngineContext } from '../engine/EngineContext';

/** Launches the alarm screen when `isNeeded` becomes true, then at each screen-on and call end. */
export function createAlarmScreenOutput(
  { platform }: EngineContext,
  isNeeded: Effect['isNeeded'],
): Effect {
  const { alarmService, appVisibility, deviceMonitor, errorLog } = platform;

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
    isNeeded,
    startEffect() {
      showAlarmScreen();
      return subscribeToDeviceChanges(platform, (previous, current) => {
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
