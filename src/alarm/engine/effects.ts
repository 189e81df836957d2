import { runIsolated } from '../../async/runIsolated';
import type { CancelTimer } from '../../platform/time';
import type { ArmState } from '../../store/schemas/armState';
import { createAlarmScreenOutput } from '../outputs/alarmScreen';
import { createFailureNotificationOutput } from '../outputs/failureNotification';
import { createPhotoQueue } from '../outputs/intruderPhoto';
import { createSirenOutput } from '../outputs/siren';
import { createSnapshotOutput } from '../outputs/snapshot';
import { createTorchOutput } from '../outputs/torch';
import { createVibrationOutput } from '../outputs/vibration';
import { createVolumeOutput } from '../outputs/volumeLock';
import { createUnlockMonitor } from '../pin/unlockMonitor';
import type { Scheduler } from '../schedule/scheduler';
import { createAccelerometerMonitor } from '../triggers/accelerometerMonitor';
import { createDeferredStartMonitor } from '../triggers/deferredStartMonitor';
import { createDeviceStateMonitor } from '../triggers/deviceStateMonitor';
import { createPocketMonitor } from '../triggers/pocketMonitor';
import { createScreenMonitor } from '../triggers/screenMonitor';
import { createCallMonitor } from './callMonitor';
import { createDoNotDisturbMonitor } from './doNotDisturbMonitor';
import type { Effect, EngineContext, StopEffect } from './EngineContext';
import { createHeartbeatEffect } from './heartbeat';

const START_RETRY_DELAY_MS = 1000;

/** Effects start in this order and stop in the reverse one. */
function listEffects(context: EngineContext, scheduler: Scheduler): Effect[] {
  const photoQueue = createPhotoQueue(context);
  return [
    createSirenOutput(context),
    createVolumeOutput(context),
    createVibrationOutput(context),
    createTorchOutput(context, photoQueue),
    createAccelerometerMonitor(context),
    createDeviceStateMonitor(context),
    createScreenMonitor(context),
    createPocketMonitor(context),
    createDeferredStartMonitor(context),
    createUnlockMonitor(context),
    createCallMonitor(context),
    createDoNotDisturbMonitor(context),
    createHeartbeatEffect(context),
    createSnapshotOutput(context, scheduler),
    // The activity reads its lock-screen flags from the snapshot, so it is launched after it.
    createAlarmScreenOutput(context),
    photoQueue,
    createFailureNotificationOutput(context),
  ];
}

/** An effect's error does not affect the others, and a failed start is retried. */
interface EffectRunner {
  stopUnneededEffects(armState: ArmState): void;
  runNeededEffects(armState: ArmState): void;
}

export function createEffectRunner(
  context: EngineContext,
  scheduler: Scheduler,
): EffectRunner {
  const { clock, errorLog } = context.platform;
  const effects = listEffects(context, scheduler);
  const runningEffects = new Map<Effect, StopEffect | undefined>();
  let cancelRetry: CancelTimer | undefined;

  return {
    stopUnneededEffects(armState) {
      for (const [effect, stopEffect] of [...runningEffects].reverse()) {
        if (!effect.isNeeded(armState)) {
          runningEffects.delete(effect);
          runIsolated(errorLog, `stop ${effect.name}`, () => stopEffect?.());
        }
      }
    },
    runNeededEffects(armState) {
      cancelRetry?.();
      const neededEffects = effects.filter(effect => effect.isNeeded(armState));
      for (const effect of neededEffects) {
        runIsolated(errorLog, `run ${effect.name}`, () => {
          if (!runningEffects.has(effect)) {
            runningEffects.set(effect, effect.startEffect?.(armState));
          }
          effect.updateEffect?.(armState);
        });
      }
      if (neededEffects.some(effect => !runningEffects.has(effect))) {
        cancelRetry = clock.startTimer(START_RETRY_DELAY_MS, () =>
          context.dispatch({ type: 'refreshRequested' }),
        );
      }
    },
  };
}
