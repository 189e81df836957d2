import type { ProximitySensor } from '../sensors';
import { createObservationTracker } from './observationTracker';
import type { Spec } from './specs/NativeProximitySensor';

export function createAndroidProximitySensor(
  nativeSensor: Spec,
  hasSystemFeature: (feature: string) => boolean,
): ProximitySensor {
  const trackSubscription = createObservationTracker(nativeSensor);

  return {
    isAvailable: () => hasSystemFeature('android.hardware.sensor.proximity'),

    subscribe(listener) {
      let wasNear: boolean | undefined;
      const unsubscribe = trackSubscription(
        nativeSensor.onReading(isNear => {
          if (isNear !== wasNear) {
            wasNear = isNear;
            listener(isNear);
          }
        }),
      );
      // A running sensor reports only changes. Starting it again repeats the
      // current reading, which earlier listeners drop by comparing with wasNear.
      nativeSensor.startObserving();
      return unsubscribe;
    },
  };
}
