import type { AlarmStateName, ProtectionStatus } from '../types/alarm';
import type { Unsubscribe } from './system';

/** The `nativeID` that MainActivity.kt requires of any content over the lock screen. */
export const ALARM_SCREEN_NATIVE_ID = 'alarm-screen';

/** Translated text for the surfaces that Android draws. */
export interface AlarmSnapshotText {
  statusChannelName: string;
  alarmChannelName: string;
  notificationTitle: string;
  notificationBody: string;
  /** Replace the notification text between a reboot and the first unlock. */
  lockedBootTitle: string;
  lockedBootBody: string;
  /** The state or the protection status, as the widget shows it. */
  statusLabel: string;
  /** Replaces `statusLabel` while a needed service is not running. */
  serviceStoppedLabel: string;
  tileSubtitle: string;
  /** The reason for a warning, or what a tap on the widget does. */
  widgetHint: string;
  shortcutLabel: string;
}

/** Everything Kotlin needs to act while JavaScript is not running. */
export interface AlarmSnapshot {
  state: AlarmStateName;
  /** Null while Disarmed. */
  protectionStatus: ProtectionStatus | null;
  isServiceNeeded: boolean;
  holdsWakeLock: boolean;
  /** When false, the widget, tile and shortcut open the app instead. */
  acceptsArmRequest: boolean;
  /** When true, a boot, update or time change starts the engine even while Disarmed. */
  hasSchedule: boolean;
  /** The same, for a lockout or a fail count whose stored deadline must follow the clock. */
  hasPinDeadline: boolean;
  showsOverLockScreen: boolean;
  /** Turns the screen on and keeps it on while the activity is in front. */
  keepsScreenOn: boolean;
  consumesVolumeKeys: boolean;
  isFullBrightness: boolean;
  /** How long the siren plays after a reboot, before the first unlock. 0 is silent. */
  lockedBootSirenDurationMs: number;
  text: AlarmSnapshotText;
}

/** The foreground service, with the notification, window, widget and tile it drives. */
export interface AlarmService {
  /**
   * Persists `snapshot`, applies it, and starts or stops the service.
   * Resolves once the service is in the foreground or is not needed, and
   * rejects when Android refuses the start.
   */
  applySnapshot(snapshot: AlarmSnapshot): Promise<void>;
  /** Brings the app in front of the lock screen or another app, if permitted. */
  showAlarmScreen(): void;
  /** Shows the system's own unlock prompt over the alarm screen. */
  requestDeviceUnlock(): void;
  /** Returns whether the widget, tile or shortcut queued a request, and clears it. */
  takeArmRequest(): boolean;
  /**
   * Calls `listener` when anything but `applySnapshot` starts the service: an
   * arm request, a system alarm, a boot broadcast or a time change. The service
   * then runs until the next `applySnapshot` says that it is not needed.
   */
  subscribeToWakeups(listener: () => void): Unsubscribe;
}

export interface FailureNotification {
  channelName: string;
  title: string;
  body: string;
}

/** The notification that reports a failed background arming. */
export interface FailureNotifier {
  showNotification(notification: FailureNotification): Promise<void>;
  cancelNotification(): Promise<void>;
}
