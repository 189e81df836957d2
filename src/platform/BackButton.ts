import type { Unsubscribe } from './Unsubscribe';

export interface BackButton {
  /** Back is consumed while a subscription exists, and only the newest listener receives it. */
  subscribe(listener: () => void): Unsubscribe;
}
