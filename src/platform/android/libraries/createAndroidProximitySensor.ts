import type { ProximitySensor } from '../../ProximitySensor';
import type { Spec } from '../specs/NativeProximitySensor';

export function createAndroidProximitySensor(
  nativeSensor: Spec,
  hasSystemFeature: (feature: string) => boolean,
): ProximitySensor {
  const subscriptions = new Set<unknown>();

  return {
    isAvailable: () => hasSystemFeature('android.hardware.sensor.proximity'),

    subscribe(listener) {
      let wasNear: boolean | undefined;
      // Each startObserving call repeats the current reading to every listener.
      const subscription = nativeSensor.onReading(isNear => {
        if (isNear !== wasNear) {
          wasNear = isNear;
          listener(isNear);
        }
      });
      subscriptions.add(subscription);
      nativeSensor.startObserving();

      return () => {
        subscription.remove();
        subscriptions.delete(subscription);
        if (subscriptions.size === 0) {
          nativeSensor.stopObserving();
        }
      };
    },
  };
}
