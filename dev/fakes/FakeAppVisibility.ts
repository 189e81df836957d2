import type { AppVisibility, Unsubscribe } from '../../src/platform/system';
import type { FakeDeviceMonitor } from './FakeDeviceMonitor';
import { ListenerSet } from './ListenerSet';

type TopActivity = 'app' | 'launcher' | 'systemSettings';

export class FakeAppVisibility implements AppVisibility {
  topActivity: TopActivity = 'launcher';
  readonly listeners = new ListenerSet<boolean>();
  private wasForeground = false;
  private isPaused = false;

  constructor(
    private readonly deviceMonitor: FakeDeviceMonitor,
    private readonly showsOverLockScreen: () => boolean,
  ) {
    deviceMonitor.systemListeners.addListener(() => this.reportChange());
  }

  isForeground(): boolean {
    const { state } = this.deviceMonitor;
    return (
      this.topActivity === 'app' &&
      !this.isPaused &&
      state.isScreenOn &&
      (!state.isKeyguardLocked || this.showsOverLockScreen())
    );
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setTopActivity(topActivity: TopActivity): void {
    this.topActivity = topActivity;
    this.reportChange();
  }

  /** A permission prompt, a picker or a sheet is an activity, which pauses the app until it closes. */
  async showSystemActivity(): Promise<void> {
    this.isPaused = true;
    this.reportChange();
    await Promise.resolve();
    this.isPaused = false;
    this.reportChange();
  }

  /** Calls the listeners if `isForeground` differs from the last reported value. */
  reportChange(): void {
    if (this.isForeground() !== this.wasForeground) {
      this.wasForeground = !this.wasForeground;
      this.listeners.emitValue(this.wasForeground);
    }
  }

  releaseProcessResources(): void {
    this.listeners.removeAllListeners();
    this.setTopActivity('launcher');
  }
}
