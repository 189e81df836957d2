import { runIsolated } from '../../async/runIsolated';
import { restoreAlarmVolume } from '../outputs/volumeLock';
import { restoreAttempts } from '../pin/lockout';
import { hasCoverageGap } from '../schedule/occurrences';
import { isSirenAudible } from '../stateMachine/statePredicates';
import type { EngineContext } from './EngineContext';
import { getInterruption, readHeartbeat } from './heartbeat';

/** Restores the state that the previous process stored, and logs the interruption if it was armed. */
export function restoreStoredState(context: EngineContext): void {
  const {
    platform: { clock, errorLog },
    stores,
    dispatch,
  } = context;
  const { state, isScheduled } = stores.armState.getState();
  const current = readHeartbeat(clock);
  const last = stores.recovery.getState().heartbeat ?? current;

  const attempts = restoreAttempts(stores.pinAttempts.getState(), clock);
  if (attempts !== stores.pinAttempts.getState()) {
    stores.pinAttempts.saveWithRetry(attempts);
  }
  if (state !== 'Disarmed') {
    stores.events.saveWithRetry(getInterruption(last, current));
  }
  dispatch({
    type: 'processStarted',
    hasPin: stores.pin.getState().credential !== null,
    hasRebooted: last.bootCount !== current.bootCount,
    hasScheduleEnded:
      isScheduled &&
      hasCoverageGap(
        stores.schedule.getState().rules,
        last.wallTimeMs,
        current.wallTimeMs,
        clock,
      ),
  });
  if (!isSirenAudible(stores.armState.getState())) {
    runIsolated(errorLog, 'restore alarm volume', () =>
      restoreAlarmVolume(context),
    );
  }
}
