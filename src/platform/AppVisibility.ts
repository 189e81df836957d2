import type { Unsubscribe } from './Unsubscribe';

/** Whether the activity is resumed. */
export interface AppVisibility {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
