import type { EventSubscription } from 'react-native';
import type { Unsubscribe } from '../system';

interface ObservableModule {
  startObserving(): void;
  stopObserving(): void;
}

/**
 * Returns a function that keeps `nativeModule` observing for the lifetime of
 * each event subscription passed to it.
 */
export function createObservationTracker(
  nativeModule: ObservableModule,
): (subscription: EventSubscription) => Unsubscribe {
  const subscriptions = new Set<EventSubscription>();
  return subscription => {
    subscriptions.add(subscription);
    if (subscriptions.size === 1) {
      nativeModule.startObserving();
    }
    return () => {
      if (!subscriptions.delete(subscription)) {
        return;
      }
      subscription.remove();
      if (subscriptions.size === 0) {
        nativeModule.stopObserving();
      }
    };
  };
}
