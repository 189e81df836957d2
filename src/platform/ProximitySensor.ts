import type { Unsubscribe } from './Unsubscribe';

export interface ProximitySensor {
  isAvailable(): boolean;
  /** Delivers the current reading, then each change. */
  subscribe(listener: (isNear: boolean) => void): Unsubscribe;
}
