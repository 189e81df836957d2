import type { AlarmService } from '../alarmService';
import { createObservationTracker } from './observationTracker';
import type { Spec } from './specs/NativeAlarmService';

/** Covers a slow cold start. An older request would arm the phone unexpectedly. */
const MAX_ARM_REQUEST_AGE_MS = 30_000;

export function createAndroidAlarmService(nativeModule: Spec): AlarmService {
  const trackSubscription = createObservationTracker(nativeModule);
  let lastWakeupId = 0;

  return {
    applySnapshot: snapshot =>
      nativeModule.applySnapshot(JSON.stringify(snapshot), lastWakeupId),
    showAlarmScreen: () => nativeModule.showAlarmScreen(),
    requestDeviceUnlock: () => nativeModule.requestDeviceUnlock(),
    takeArmRequest() {
      const ageMs = nativeModule.takeArmRequestAgeMs();
      return ageMs !== null && ageMs <= MAX_ARM_REQUEST_AGE_MS;
    },
    subscribeToWakeups: listener =>
      trackSubscription(
        nativeModule.onWakeup(wakeupId => {
          lastWakeupId = wakeupId;
          listener();
        }),
      ),
  };
}
