import { runIsolated } from '../../async/runIsolated';
import { readDeviceState, subscribeToDeviceState } from '../deviceState';
import type { Effect, EngineContext } from '../engine/EngineContext';
import {
  isRinging,
  isSirenAudible,
  isTriggered,
} from '../stateMachine/statePredicates';

/**
 * Launches the alarm screen at Grace, at the siren, at the stolen notice and after a call pause,
 * and again at each screen-on, unlock and call end.
 */
export function createAlarmScreenOutput({
  platform,
  stores,
}: EngineContext): Effect {
  const { alarmService, appVisibility, errorLog } = platform;
  let shownPhase: string | undefined;

  function showAlarmScreen(): void {
    const { callState } = readDeviceState(platform);
    const armState = stores.armState.getState();
    // Until the siren plays, a call that followed the trigger keeps its own screen.
    const isLaterCall =
      callState !== 'idle' && callState !== armState.earlierCallState;
    if (
      !appVisibility.isForeground() &&
      (isSirenAudible(armState) || !isLaterCall)
    ) {
      runIsolated(errorLog, 'show alarm screen', () =>
        alarmService.showAlarmScreen(),
      );
    }
  }

  return {
    name: 'alarm screen',
    isNeeded: isTriggered,
    startEffect() {
      shownPhase = undefined;
      return subscribeToDeviceState(platform, (current, previous) => {
        const isScreenOn = current.isScreenOn && !previous.isScreenOn;
        const isUnlock = previous.isKeyguardLocked && !current.isKeyguardLocked;
        const isCallEnd =
          current.callState === 'idle' && previous.callState !== 'idle';
        if (
          (isScreenOn && current.callState !== 'ringing') ||
          isUnlock ||
          isCallEnd
        ) {
          showAlarmScreen();
        }
      });
    },
    updateEffect(armState) {
      const phase = [
        isRinging(armState),
        isSirenAudible(armState),
        armState.isStolenNoticeShown,
      ].join();
      if (phase !== shownPhase) {
        shownPhase = phase;
        showAlarmScreen();
      }
    },
  };
}
