import type { EngineContext } from '../EngineContext';
import type { Scheduler } from '../schedule/scheduler';
import { isServiceDown } from '../statePredicates';
import { readIsSetUp } from '../storedSettings';
import { createAlarmSnapshot } from './alarmSnapshot';

interface SnapshotPublisher {
  /** Sends the current snapshot to the service, and reports a refused start to the state machine. */
  publishSnapshot(): Promise<void>;
}

export function createSnapshotPublisher(
  context: EngineContext,
  scheduler: Scheduler,
): SnapshotPublisher {
  const { platform, stores, i18n, dispatch } = context;
  // True until the service has accepted the current arming, in this or an earlier process.
  let isArming = stores.armState.getState().state === 'Disarmed';
  let publishCount = 0;

  async function publishSnapshot(): Promise<void> {
    publishCount += 1;
    const publishIndex = publishCount;
    const armState = stores.armState.getState();
    const sources = {
      ...scheduler.getStatus(),
      armState,
      contact: stores.ownerContact.getState(),
      isSetUp: readIsSetUp(stores),
    };
    const snapshot = createAlarmSnapshot(sources, i18n.t);
    // Each input publishes again, so only a change in the service's status is dispatched.
    const wasServiceDown = isServiceDown(armState);
    isArming ||= armState.state === 'Disarmed';
    try {
      await platform.alarmService.applySnapshot(snapshot);
    } catch (error) {
      platform.errorLog.logError('apply snapshot', error);
      if (
        publishIndex === publishCount &&
        snapshot.isServiceNeeded &&
        !wasServiceDown
      ) {
        dispatch({ type: 'serviceRefused', isArming });
      }
      return;
    }
    if (publishIndex === publishCount && armState.state !== 'Disarmed') {
      isArming = false;
      if (wasServiceDown) {
        dispatch({
          type: 'problemChanged',
          problem: 'serviceNotRunning',
          isPresent: false,
        });
      }
    }
  }

  return { publishSnapshot };
}
