import { runIsolated } from '../async/runIsolated';
import type { ArmState } from '../store/armStateStore';
import { createEffectRunner } from './effectRunner';
import type { EngineContext } from './EngineContext';
import { createHeartbeatEffect } from './heartbeat';
import { createBaselineMonitor } from './monitors/baselineMonitor';
import { createCallMonitor } from './monitors/callMonitor';
import { createDeferredStartMonitor } from './monitors/deferredStartMonitor';
import { createMotionMonitor } from './monitors/motionMonitor';
import { createMuteMonitor } from './monitors/muteMonitor';
import { createPocketMonitor } from './monitors/pocketMonitor';
import { createScreenMonitor } from './monitors/screenMonitor';
import { createUnlockMonitor } from './monitors/unlockMonitor';
import { createAlarmScreenOutput } from './outputs/alarmScreenOutput';
import { updateFailureNotification } from './outputs/failureNotification';
import { createPhotoQueue } from './outputs/photoQueue';
import { createSirenOutput } from './outputs/sirenOutput';
import { createSnapshotPublisher } from './outputs/snapshotPublisher';
import { createTorchOutput } from './outputs/torchOutput';
import { createVibrationOutput } from './outputs/vibrationOutput';
import { createVolumeOutput } from './outputs/volumeOutput';
import type { Scheduler } from './schedule/scheduler';
import { isRinging } from './statePredicates';

interface DeviceSync {
  /** Synchronizes the outputs, the monitors and the service with `armState`. */
  syncDevice(armState: ArmState): void;
  isProximityNear(): boolean;
}

export function createDeviceSync(
  context: EngineContext,
  scheduler: Scheduler,
  requestRefresh: () => void,
): DeviceSync {
  const { platform, stores } = context;
  const photoQueue = createPhotoQueue(context);
  const pocketMonitor = createPocketMonitor(context);
  const snapshotPublisher = createSnapshotPublisher(context, scheduler);
  const deviceEffects = createEffectRunner(platform, requestRefresh, [
    createSirenOutput(context),
    createVolumeOutput(context),
    createVibrationOutput(context),
    createTorchOutput(context, photoQueue),
    createMotionMonitor(context),
    createBaselineMonitor(context),
    createScreenMonitor(context),
    pocketMonitor,
    createDeferredStartMonitor(context),
    createUnlockMonitor(context),
    createCallMonitor(context),
    createMuteMonitor(context),
    createHeartbeatEffect(context),
    photoQueue,
  ]);
  const screenEffects = createEffectRunner(platform, requestRefresh, [
    createAlarmScreenOutput(context, ({ state }) => state === 'Grace'),
    createAlarmScreenOutput(context, isRinging),
  ]);
  let syncedState = stores.armState.getState();

  return {
    isProximityNear: pocketMonitor.isProximityNear,
    syncDevice(armState) {
      deviceEffects.syncEffects(armState);
      runIsolated(
        platform.errorLog,
        'publish snapshot',
        snapshotPublisher.publishSnapshot,
      );
      // The activity reads its lock-screen flags from the snapshot, so it is launched after it.
      screenEffects.syncEffects(armState);
      photoQueue.requestDuePhotos();
      if (armState !== syncedState) {
        syncedState = armState;
        runIsolated(platform.errorLog, 'update failure notification', () =>
          updateFailureNotification(context, armState),
        );
      }
    },
  };
}
