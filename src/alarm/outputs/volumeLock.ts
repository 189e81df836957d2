import type { Effect, EngineContext } from '../engine/EngineContext';
import { isSirenAudible } from '../stateMachine/statePredicates';

/** Restores the volume from before the siren, if this or an earlier process changed it. */
export function restoreAlarmVolume({ platform, stores }: EngineContext): void {
  const { previousAlarmVolume } = stores.recovery.getState();
  if (previousAlarmVolume !== null) {
    platform.volumeLock.setAlarmVolume(previousAlarmVolume);
    stores.recovery.saveWithRetry({ previousAlarmVolume: null });
  }
}

export function createVolumeOutput(context: EngineContext): Effect {
  const {
    platform: { volumeLock },
    stores,
  } = context;
  return {
    name: 'volume lock',
    isNeeded: isSirenAudible,
    startEffect() {
      // After a process death the stream is still at its maximum, and the stored index is the owner's.
      if (stores.recovery.getState().previousAlarmVolume === null) {
        stores.recovery.saveWithRetry({
          previousAlarmVolume: volumeLock.getAlarmVolume(),
        });
      }
      volumeLock.acquireLock();
      return () => {
        volumeLock.releaseLock();
        restoreAlarmVolume(context);
      };
    },
  };
}
