import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { TimePicker } from '../../src/platform/time';
import { FakeBilling } from '../FakeBilling';
import { FakeAccelerometer } from './FakeAccelerometer';
import { FakeAlarmService } from './FakeAlarmService';
import { FakeAppVisibility } from './FakeAppVisibility';
import { FakeBackButton } from './FakeBackButton';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClock } from './FakeClock';
import { FakeDeviceInfo } from './FakeDeviceInfo';
import { FakeDeviceMonitor } from './FakeDeviceMonitor';
import { FakeDialer } from './FakeDialer';
import { FakeErrorLog } from './FakeErrorLog';
import { FakeExternalApps } from './FakeExternalApps';
import { FakeFailureNotifier } from './FakeFailureNotifier';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeFrontCamera } from './FakeFrontCamera';
import { FakeMediaPicker } from './FakeMediaPicker';
import { FakeProcess } from './FakeProcess';
import { FakeProximitySensor } from './FakeProximitySensor';
import { FakeSoundPlayer } from './FakeSoundPlayer';
import { FakeSpeech } from './FakeSpeech';
import { FakeSystemAlarms } from './FakeSystemAlarms';
import { FakeSystemSettings } from './FakeSystemSettings';
import { FakeTorch } from './FakeTorch';
import { FakeVibrator } from './FakeVibrator';
import { FakeVolumeLock } from './FakeVolumeLock';
import { InMemoryStorage } from './InMemoryStorage';

const REBOOT_DOWNTIME_MS = 30_000;

export interface FakePhoneOptions {
  /** The app's entry point. Called whenever Android would start the process. */
  onProcessStart?(platformServices: PlatformServices): void;
  onProcessEnd?(): void;
  /** Needed only where screens are rendered. */
  TimePicker?: TimePicker;
}

/** The hardware and the OS, which persist across the app's processes. No process runs at first. */
export class FakePhone implements PlatformServices {
  readonly clock = new FakeClock();
  readonly storage = new InMemoryStorage();
  readonly fileStorage = new FakeFileStorage();
  readonly backButton = new FakeBackButton();
  readonly billing = new FakeBilling();
  readonly biometrics = new FakeBiometrics();
  readonly deviceInfo = new FakeDeviceInfo();
  readonly errorLog = new FakeErrorLog();
  readonly proximitySensor = new FakeProximitySensor();
  readonly volumeLock = new FakeVolumeLock();
  readonly speech = new FakeSpeech(this.clock);
  readonly vibrator = new FakeVibrator(this.clock);
  readonly systemAlarms = new FakeSystemAlarms(this.clock, () =>
    this.wakeServiceIfNeeded(),
  );
  readonly deviceMonitor = new FakeDeviceMonitor(
    this.clock,
    () => this.isSirenAudible,
  );
  readonly appVisibility: FakeAppVisibility = new FakeAppVisibility(
    this.deviceMonitor,
    () => this.alarmService.snapshot?.showsOverLockScreen === true,
  );
  readonly systemSettings = new FakeSystemSettings(
    this.deviceMonitor,
    this.appVisibility,
  );
  readonly alarmService = new FakeAlarmService(
    this.clock,
    this.deviceMonitor,
    this.appVisibility,
    this.systemSettings,
  );
  readonly accelerometer = new FakeAccelerometer(
    this.clock,
    this.vibrator,
    // In the background, samples need the foreground service and its wake lock.
    () => this.alarmService.holdsWakeLock || this.appVisibility.isForeground(),
  );
  readonly externalApps = new FakeExternalApps(
    this.fileStorage,
    this.appVisibility,
  );
  readonly dialer = new FakeDialer(this.deviceMonitor, this.systemSettings);
  readonly failureNotifier = new FakeFailureNotifier(this.systemSettings);
  readonly mediaPicker = new FakeMediaPicker(
    this.systemSettings,
    this.fileStorage,
    this.appVisibility,
  );
  readonly soundPlayer = new FakeSoundPlayer(
    this.clock,
    this.fileStorage,
    this.deviceMonitor,
  );
  readonly frontCamera = new FakeFrontCamera(
    this.clock,
    this.appVisibility,
    this.systemSettings,
    this.fileStorage,
  );
  readonly torch = new FakeTorch(this.frontCamera);
  readonly TimePicker: TimePicker;
  /** How many times the process has started. */
  processCount = 0;
  private isTileWaitingForUnlock = false;
  private process: FakeProcess | null = null;

  constructor(private readonly options: FakePhoneOptions = {}) {
    this.TimePicker = options.TimePicker ?? ((): null => null);
    this.clock.timeChangeListeners.addListener(() =>
      this.wakeServiceIfNeeded(),
    );
    this.deviceMonitor.systemListeners.addListener(() =>
      this.finishBootIfUnlocked(),
    );
    this.deviceMonitor.systemListeners.addListener(() => this.resolveTileTap());
  }

  get isProcessRunning(): boolean {
    return this.process !== null;
  }

  /** Covers the app's playback and the siren that Kotlin plays before the first unlock. */
  get isSirenAudible(): boolean {
    return (
      this.soundPlayer.audibleSound !== null ||
      (this.alarmService.isLockedBootSirenPlaying &&
        !this.deviceMonitor.state.isAlarmMuted)
    );
  }

  get isFullBrightness(): boolean {
    return (
      this.appVisibility.isForeground() &&
      this.alarmService.snapshot?.isFullBrightness === true
    );
  }

  /** Opens the app or returns to it. It neither turns the screen on nor unlocks. */
  launchApp(): void {
    if (!this.alarmService.isInLockedBoot) {
      this.appVisibility.setTopActivity('app');
      this.startProcess();
    }
  }

  /** The Home key. */
  leaveApp(): void {
    this.appVisibility.setTopActivity('launcher');
  }

  /** On a locked phone, a tap that would arm waits for the unlock. */
  tapTile(): void {
    if (
      this.deviceMonitor.state.isKeyguardLocked &&
      this.alarmService.snapshot?.acceptsArmRequest
    ) {
      this.isTileWaitingForUnlock = true;
    } else {
      this.tapWidget();
    }
  }

  /** The "Arm now" shortcut behaves identically. */
  tapWidget(): void {
    if (this.alarmService.isInLockedBoot) {
      return;
    }
    const acceptsArmRequest = this.alarmService.snapshot?.acceptsArmRequest;
    if (acceptsArmRequest) {
      this.alarmService.hasArmRequest = true;
      this.wakeService();
    }
    if (!acceptsArmRequest || this.alarmService.refusesStart) {
      this.launchApp();
    }
  }

  pressVolumeKey(direction: 'up' | 'down'): void {
    const isConsumed =
      this.appVisibility.isForeground() &&
      this.alarmService.snapshot?.consumesVolumeKeys;
    if (!isConsumed) {
      const step = direction === 'up' ? 1 : -1;
      this.volumeLock.setAlarmVolume(this.volumeLock.volumeIndex + step);
    }
  }

  /** Only a running foreground service prevents termination. */
  swipeFromRecents(): void {
    this.leaveApp();
    if (!this.alarmService.isRunning) {
      this.terminateProcess();
    }
  }

  /** Storage, files, the volume, the snapshot and system alarms persist. */
  terminateProcess(): void {
    const { process } = this;
    this.process = null;
    process?.terminate();
    [
      this.accelerometer,
      this.alarmService,
      this.appVisibility,
      this.backButton,
      this.billing,
      this.clock,
      this.deviceMonitor,
      this.frontCamera,
      this.proximitySensor,
      this.soundPlayer,
      this.speech,
      this.torch,
      this.vibrator,
      this.volumeLock,
    ].forEach(fake => fake.releaseProcessResources());
    if (process) {
      this.options.onProcessEnd?.();
    }
  }

  /** A vendor's freezer: neither the process's timers nor its alarms run for `durationMs`. */
  freezeProcess(durationMs: number): void {
    this.clock.skipTimeMs(durationMs);
  }

  /** The sticky restart that follows `terminateProcess`. */
  restartService(): void {
    if (!this.process && this.alarmService.snapshot?.isServiceNeeded) {
      this.wakeService();
    }
  }

  updateApp(): void {
    this.terminateProcess();
    this.deviceInfo.appUpdateTimeMs += 1;
    this.wakeServiceIfNeeded();
  }

  /** Ends on the lock screen, with the screen on. */
  rebootPhone(downtimeMs = REBOOT_DOWNTIME_MS): void {
    this.terminateProcess();
    this.clock.resetForBoot(downtimeMs);
    this.accelerometer.resetForBoot();
    this.deviceMonitor.resetForBoot();
    this.failureNotifier.resetForBoot();
    this.systemAlarms.resetForBoot();
    this.alarmService.resetForBoot();
    this.finishBootIfUnlocked();
  }

  /** Turning the screen off cancels the unlock prompt. */
  private resolveTileTap(): void {
    const { isScreenOn, isKeyguardLocked } = this.deviceMonitor.state;
    const isUnlocked = this.isTileWaitingForUnlock && !isKeyguardLocked;
    this.isTileWaitingForUnlock &&= isScreenOn && isKeyguardLocked;
    if (isUnlocked) {
      this.tapWidget();
    }
  }

  private finishBootIfUnlocked(): void {
    const { isDeviceLocked } = this.deviceMonitor.state;
    if (this.alarmService.isInLockedBoot && !isDeviceLocked) {
      this.alarmService.isInLockedBoot = false;
      this.wakeServiceIfNeeded();
    }
  }

  private wakeServiceIfNeeded(): void {
    const { snapshot } = this.alarmService;
    if (
      snapshot?.isServiceNeeded ||
      snapshot?.hasSchedule ||
      snapshot?.hasPinDeadline
    ) {
      this.wakeService();
    }
  }

  private wakeService(): void {
    if (!this.alarmService.isInLockedBoot) {
      this.alarmService.isRunning ||= !this.alarmService.refusesStart;
      this.startProcess();
      this.alarmService.listeners.emitValue();
    }
  }

  private startProcess(): void {
    if (!this.process) {
      this.processCount += 1;
      this.process = new FakeProcess(this, () => new FakePhone());
      this.options.onProcessStart?.(this.process.platformServices);
    }
  }
}
