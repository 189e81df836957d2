import { runIsolated } from '../../async/runIsolated';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { CancelTimer } from '../../platform/time';
import type { ArmState } from '../../store/armStateStore';
import { createAlarmScreenOutput } from '../outputs/alarmScreen';
import { updateFailureNotification } from '../outputs/failureNotification';
import { createPhotoQueue } from '../outputs/intruderPhoto';
import { createSirenOutput } from '../outputs/siren';
import { createSnapshotPublisher } from '../outputs/snapshot';
import { createTorchOutput } from '../outputs/torch';
import { createVibrationOutput } from '../outputs/vibration';
import { createVolumeOutput } from '../outputs/volumeLock';
import { createUnlockMonitor } from '../pin/unlockMonitor';
import type { Scheduler } from '../schedule/scheduler';
import { isRinging } from '../stateMachine/statePredicates';
import { createMotionMonitor } from '../triggers/accelerometerMonitor';
import { createDeferredStartMonitor } from '../triggers/deferredStartMonitor';
import { createBaselineMonitor } from '../triggers/deviceStateMonitor';
import { createPocketMonitor } from '../triggers/pocketMonitor';
import { createScreenMonitor } from '../triggers/screenMonitor';
import { createCallMonitor } from './callMonitor';
import { createMuteMonitor } from './doNotDisturbMonitor';
import type { EngineContext } from './EngineContext';
import { createHeartbeatEffect } from './heartbeat';

const START_RETRY_DELAY_MS = 1000;

export type StopEffect = () => void;

/** A monitor or an output that runs exactly while the arm state needs it. */
export interface Effect {
  name: string;
  isNeeded(armState: ArmState): boolean;
  startEffect(armState: ArmState): StopEffect;
}

interface EffectRunner {
  /** Stops the effects that are no longer needed, last first, then starts the missing ones. */
  syncEffects(armState: ArmState): void;
}

/**
 * An effect's error does not affect the others, and a failed start is retried. The retry calls
 * `requestRefresh`, so that an input dispatched by a starting effect waits for the sync.
 */
export function createEffectRunner(
  { clock, errorLog }: Pick<PlatformServices, 'clock' | 'errorLog'>,
  requestRefresh: () => void,
  effects: Effect[],
): EffectRunner {
  const runningEffects = new Map<Effect, StopEffect>();
  let cancelRetry: CancelTimer | undefined;

  function syncEffects(armState: ArmState): void {
    cancelRetry?.();
    for (const [effect, stopEffect] of [...runningEffects].reverse()) {
      if (!effect.isNeeded(armState)) {
        runningEffects.delete(effect);
        runIsolated(errorLog, `stop ${effect.name}`, stopEffect);
      }
    }
    const isMissing = (effect: Effect): boolean =>
      effect.isNeeded(armState) && !runningEffects.has(effect);
    for (const effect of effects.filter(isMissing)) {
      runIsolated(errorLog, `start ${effect.name}`, () =>
        runningEffects.set(effect, effect.startEffect(armState)),
      );
    }
    if (effects.some(isMissing)) {
      cancelRetry = clock.startTimer(START_RETRY_DELAY_MS, requestRefresh);
    }
  }

  return { syncEffects };
}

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
