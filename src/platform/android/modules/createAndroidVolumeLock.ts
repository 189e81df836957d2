import type { VolumeLock } from '../../VolumeLock';
import type { Spec } from '../specs/NativeVolumeLock';

export function createAndroidVolumeLock(nativeModule: Spec): VolumeLock {
  return {
    getAlarmVolume: () => nativeModule.getAlarmVolume(),
    setAlarmVolume: volumeIndex => nativeModule.setAlarmVolume(volumeIndex),
    acquireLock: () => nativeModule.acquireLock(),
    releaseLock: () => nativeModule.releaseLock(),
  };
}
