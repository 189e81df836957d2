import type { Vibrator } from '../../Vibrator';
import type { Spec } from '../specs/NativeVibrator';

export function createAndroidVibrator(nativeModule: Spec): Vibrator {
  return {
    startVibration: durationMs => nativeModule.startVibration(durationMs),
    cancelVibration: () => nativeModule.cancelVibration(),
  };
}
