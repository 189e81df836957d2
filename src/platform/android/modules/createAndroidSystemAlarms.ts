import type { SystemAlarms } from '../../SystemAlarms';
import type { Spec } from '../specs/NativeSystemAlarms';

export function createAndroidSystemAlarms(nativeModule: Spec): SystemAlarms {
  return {
    setScheduleAlarm: wallTimeMs => nativeModule.setScheduleAlarm(wallTimeMs),
    cancelScheduleAlarm: () => nativeModule.cancelScheduleAlarm(),
    setWatchdogAlarm: delayMs => nativeModule.setWatchdogAlarm(delayMs),
    cancelWatchdogAlarm: () => nativeModule.cancelWatchdogAlarm(),
  };
}
