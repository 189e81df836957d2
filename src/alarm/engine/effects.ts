import { runIsolated } from '../../async/runIsolated';
import type { CancelTimer } from '../../platform/time';
import type { ArmState } from '../../store/schemas/armState';
import { createAlarmScreenOutput } from '../outputs/alarmScreen';
import { createFailureNotificationOutput } from '../outputs/failureNotification';
import { createPhotoQueue } from '../outputs/intruderPhoto';
import { createSirenOutput } from '../outputs/siren';
import { createSnapshotOutput } from '../outputs/snapshot';
import { createTorchOutput } from '../outputs/torch';
import {
  createGraceVibrationOutput,
  createVibrationOutput,
} from '../outputs/vibration';
import { createVolumeOutput } from '../outputs/volumeLock';
import { createUnlockMonitor } from '../pin/unlockMonitor';
import type { Scheduler } from '../schedule/scheduler';
import { createAccelerometerMonitor } from '../triggers/accelerometerMonitor';
import { createDeviceStateMonitor } from '../triggers/deviceStateMonitor';
import { createPocketMonitor } from '../triggers/pocketMonitor';
import { createScreenMonitor } from '../triggers/screenMonitor';
import type { Effect, EngineContext, StopEffect } from './EngineContext';
import { createSystemStatusMonitor } from './systemStatusMonitor';
import { createWatchdog } from './watchdog';

const RETRY_DELAY_MS = 1000;

/** Effects start in this order and stop in the reverse one. */
function listEffects(context: EngineContext, scheduler: Scheduler): Effect[] {
  const photoQueue = createPhotoQueue(context);
  return [
    createSirenOutput(context),
    createVolumeOutput(context),
    createVibrationOutput(context),
    createGraceVibrationOutput(context),
    createTorchOutput(context, photoQueue),
    createAccelerometerMonitor(context),
    createDeviceStateMonitor(context),
    createScreenMonitor(context),
    createPocketMonitor(context),
    createUnlockMonitor(context),
    createSystemStatusMonitor(context),
    createWatchdog(context, scheduler),
    createSnapshotOutput(context, scheduler),
    // The activity reads its lock-screen flags from the snapshot, so it is launched after it.
    createAlarmScreenOutput(context),
    photoQueue,
    createFailureNotificationOutput(context),
  ];
}

/** An effect's error does not affect the others, and a failed start or update is retried. */
interface EffectRunner {
  stopUnneededEffects(armState: ArmState): void;
  /** Also starts the missing effects, and updates all that are needed. */
  syncEffects(armState: ArmState): void;
}

export function createEffectRunner(
  context: EngineContext,
  scheduler: Scheduler,
): EffectRunner {
  const { clock, errorLog } = context.platform;
  const effects = listEffects(context, scheduler);
  const runningEffects = new Map<Effect, StopEffect | undefined>();
  let cancelRetry: CancelTimer | undefined;

  function stopUnneededEffects(armState: ArmState): void {
    for (const [effect, stopEffect] of [...runningEffects].reverse()) {
      if (!effect.isNeeded(armState)) {
        runningEffects.delete(effect);
        runIsolated(errorLog, `stop ${effect.name}`, () => stopEffect?.());
      }
    }
  }

  function syncEffects(armState: ArmState): void {
    cancelRetry?.();
    stopUnneededEffects(armState);
    let hasFailed = false;
    for (const effect of effects.filter(({ isNeeded }) => isNeeded(armState))) {
      try {
        if (!runningEffects.has(effect)) {
          runningEffects.set(effect, effect.startEffect?.(armState));
        }
        effect.updateEffect?.(armState);
      } catch (error) {
        errorLog.logError(`run ${effect.name}`, error);
        hasFailed = true;
      }
    }
    if (hasFailed) {
      cancelRetry = clock.startTimer(RETRY_DELAY_MS, () =>
        context.dispatch({ type: 'refreshRequested' }),
      );
    }
  }

  return { stopUnneededEffects, syncEffects };
}
