import type {
  AlarmService,
  AlarmSnapshot,
} from '../../src/platform/alarmService';
import type { Unsubscribe } from '../../src/platform/system';
import type { FakeAppVisibility } from './FakeAppVisibility';
import type { FakeClock } from './FakeClock';
import type { FakeDeviceMonitor } from './FakeDeviceMonitor';
import type { FakeSystemSettings } from './FakeSystemSettings';
import { ListenerSet } from './ListenerSet';

interface NotificationText {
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
    return (
      this.isRunning &&
      !this.isInLockedBoot &&
      this.snapshot?.holdsWakeLock === true
    );
  }

  /** What the widget and the tile show. They claim no protection while the service is stopped. */
  get displayedSnapshot(): AlarmSnapshot | null {
    const { snapshot } = this;
    if (
      !snapshot ||
      snapshot.state === 'Disarmed' ||
      (this.isRunning && !this.isInLockedBoot)
    ) {
      return snapshot;
    }
    const label = snapshot.text.serviceStoppedLabel;
    return {
      ...snapshot,
      protectionStatus: 'unprotected',
      text: { ...snapshot.text, statusLabel: label, tileSubtitle: label },
    };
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
    this.hasArmRequest = false;
    this.isActivityLaunchPending = false;
  }

  resetForBoot(): void {
    this.isInLockedBoot = true;
    this.isRunning = this.snapshot?.isServiceNeeded === true;
  }

  /** On a phone that is in use, a full-screen intent is only a heads-up notification. */
  private canLaunchActivity(): boolean {
    const { overlay, fullScreenIntent } = this.systemSettings.requirements;
    const { isScreenOn, isKeyguardLocked } = this.deviceMonitor.state;
    const isInUse = isScreenOn && !isKeyguardLocked;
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
