import type { BackButton, Unsubscribe } from '../../src/platform/system';
import { ListenerSet } from './ListenerSet';

export class FakeBackButton implements BackButton {
  readonly listeners = new ListenerSet();

  subscribe(onPress: () => void): Unsubscribe {
    return this.listeners.addListener(onPress);
  }

  /** Returns whether the app consumed the press. The navigator's own Back handling is not imitated. */
  pressBack(): boolean {
    const newestListener = this.listeners.getNewestListener();
    newestListener?.();
    return newestListener !== undefined;
  }

  releaseProcessResources(): void {
    this.listeners.removeAllListeners();
  }
}
