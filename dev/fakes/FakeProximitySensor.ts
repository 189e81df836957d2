import type { ProximitySensor } from '../../src/platform/sensors';
import type { Unsubscribe } from '../../src/platform/system';
import { ListenerSet } from './ListenerSet';

/** `stuckFar` is a virtual sensor that never reads near outside a call. */
type ProximityHardware = 'working' | 'stuckFar' | 'absent';

export class FakeProximitySensor implements ProximitySensor {
  hardware: ProximityHardware = 'working';
  isCovered = false;
  readonly listeners = new ListenerSet<boolean>();

  isAvailable(): boolean {
    return this.hardware !== 'absent';
  }

  /** The first reading arrives asynchronously, as a sensor event does. */
  subscribe(listener: (isNear: boolean) => void): Unsubscribe {
    let previousReading: boolean | null = null;
    Promise.resolve().then(() => this.deliverReading());
    return this.listeners.addListener(isNear => {
      if (isNear !== previousReading) {
        previousReading = isNear;
        listener(isNear);
      }
    });
  }

  setCovered(isCovered: boolean): void {
    this.isCovered = isCovered;
    this.deliverReading();
  }

  releaseProcessResources(): void {
    this.listeners.removeAllListeners();
  }

  private deliverReading(): void {
    if (this.isAvailable()) {
      this.listeners.emitValue(this.isCovered && this.hardware === 'working');
    }
  }
}
