import type {
  AlarmService,
  AlarmSnapshot,
} from '../../src/platform/AlarmService';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import type { FakeAppVisibility } from './FakeAppVisibility';
import type { FakeClock } from './FakeClock';
import type { FakeDeviceMonitor } from './FakeDeviceMonitor';
import type { FakeSystemSettings } from './FakeSystemSettings';
import { ListenerSet } from './ListenerSet';

export interface NotificationText {
  title: string;
  body: string;
}

export class FakeAlarmService implements AlarmService {
  /** Imitates `ForegroundServiceStartNotAllowedException`. */
  refusesStart = false;
  snapshot: AlarmSnapshot | null = null;
  isRunning = false;
  hasArmRequest = false;
  /** True between a reboot and the first unlock. */
  isInLockedBoot = false;
  alarmScreenRequestCount = 0;
  unlockRequestCount = 0;
  readonly listeners = new ListenerSet();
  private isActivityLaunchPending = false;

  constructor(
    private readonly clock: FakeClock,
    private readonly deviceMonitor: FakeDeviceMonitor,
    private readonly appVisibility: FakeAppVisibility,
    private readonly systemSettings: FakeSystemSettings,
  ) {}

  get holdsWakeLock(): boolean {
    return this.isRunning && this.snapshot?.holdsWakeLock === true;
  }

  get isLockedBootSirenPlaying(): boolean {
    const durationMs = this.snapshot?.lockedBootSirenDurationMs ?? 0;
    return this.isInLockedBoot && this.clock.getMonotonicTimeMs() < durationMs;
  }

  /** The ongoing notification, or null when none is visible. */
  get notification(): NotificationText | null {
    const isPermitted = this.systemSettings.requirements.notifications;
    if (!this.isRunning || !this.snapshot || !isPermitted) {
      return null;
    }
    const { text } = this.snapshot;
    return this.isInLockedBoot
      ? { title: text.lockedBootTitle, body: text.lockedBootBody }
      : { title: text.notificationTitle, body: text.notificationBody };
  }

  async applySnapshot(snapshot: AlarmSnapshot): Promise<void> {
    const isRefused =
      snapshot.isServiceNeeded && !this.isRunning && this.refusesStart;
    this.snapshot = snapshot;
    this.isRunning = snapshot.isServiceNeeded && !isRefused;
    // Window flags change on the UI thread, after this call has returned.
    await Promise.resolve();
    this.appVisibility.reportChange();
    if (isRefused) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
  }

  showAlarmScreen(): void {
    this.alarmScreenRequestCount += 1;
    this.isActivityLaunchPending = this.canLaunchActivity();
    Promise.resolve().then(() => this.finishActivityLaunch());
  }

  requestDeviceUnlock(): void {
    this.unlockRequestCount += 1;
  }

  takeArmRequest(): boolean {
    const { hasArmRequest } = this;
    this.hasArmRequest = false;
    return hasArmRequest;
  }

  subscribeToWakeups(listener: () => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  releaseProcessResources(): void {
    this.listeners.removeAllListeners();
    this.isRunning = false;
    this.isActivityLaunchPending = false;
  }

  resetForBoot(): void {
    this.hasArmRequest = false;
    this.isInLockedBoot = true;
    this.isRunning =
      this.snapshot !== null && this.snapshot.state !== 'Disarmed';
  }

  /** On a phone that is in use, a full-screen intent is only a heads-up notification. */
  private canLaunchActivity(): boolean {
    const { overlay, fullScreenIntent } = this.systemSettings.requirements;
    const { state, isKeyguardShowing } = this.deviceMonitor;
    const isInUse = state.isScreenOn && !isKeyguardShowing;
    return (
      overlay || (fullScreenIntent && this.notification !== null && !isInUse)
    );
  }

  private finishActivityLaunch(): void {
    if (!this.isActivityLaunchPending) {
      return;
    }
    this.isActivityLaunchPending = false;
    this.appVisibility.setTopActivity('app');
    if (this.snapshot?.keepsScreenOn && !this.deviceMonitor.state.isScreenOn) {
      this.deviceMonitor.setScreenOn(true);
    }
  }
}
