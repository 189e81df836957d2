import type { Unsubscribe } from './system';

/** `unknown` includes the not-ready and error states of a modem reset. */
export type SimSlotState = 'present' | 'absent' | 'unknown';
/**
 * The audio mode. `communication` is an internet call, or any app that holds that mode.
 * A silenced call stays `idle` until it is answered.
 */
export type CallState = 'idle' | 'ringing' | 'active' | 'communication';

export interface Earphones {
  /** Stable across reconnections, Bluetooth profile changes and process restarts. */
  id: string;
  connection: 'wired' | 'bluetooth';
}

export interface DeviceState {
  /** True with a charger attached, also when a charge limit has stopped charging. */
  isPluggedIn: boolean;
  isScreenOn: boolean;
  /** True when a PIN, pattern or password protects the phone. */
  isDeviceSecure: boolean;
  /** True when that credential is required now. Always false without one. */
  isDeviceLocked: boolean;
  /** True while the lock screen shows, also one that a swipe dismisses. */
  isKeyguardLocked: boolean;
  isAirplaneModeOn: boolean;
  simSlots: SimSlotState[];
  /** The outputs that play media. */
  earphones: Earphones[];
  /** The Bluetooth devices that carry calls, which include watches. */
  callDeviceIds: string[];
  callState: CallState;
  /** True while any app plays audio with alarm usage. */
  isAlarmAudioPlaying: boolean;
  /** True while Do Not Disturb is on and excludes alarms. */
  isAlarmMuted: boolean;
  /** Wall time of the next alarm set in a clock app. */
  nextClockAlarmMs: number | null;
}

export interface DeviceMonitor {
  /** Reads the current state. It needs no subscription. */
  getState(): DeviceState;
  /** System listeners are registered only while a subscription exists. */
  subscribe(listener: (state: DeviceState) => void): Unsubscribe;
}

export interface DeviceInfo {
  /** `Build.MANUFACTURER`, in the vendor's own letter case. */
  getManufacturer(): string;
  /** `Build.MODEL`. */
  getModel(): string;
  getAppVersion(): string;
  /** Wall time at which the app was installed or last updated. */
  getAppUpdateTimeMs(): number;
  /** BCP 47 tags of the phone's languages, the preferred one first. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code of the region of the phone's locale. */
  getRegionCode(): string;
  /** As `getRegionCode`, for the country that issued the SIM. Null without one. */
  getSimRegionCode(): string | null;
  uses24HourClock(): boolean;
  /** First day of the week in the phone's locale: 0 is Sunday, 6 is Saturday. */
  getFirstWeekday(): number;
}

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** True when the phone has a sensor with an enrolled fingerprint. */
  isAvailable(): Promise<boolean>;
  /** Resolves false when the prompt fails or is canceled; it never rejects. */
  authenticateOwner(prompt: BiometricPrompt): Promise<boolean>;
}

export interface FrontCamera {
  /**
   * Resolves with the URI of a temporary JPEG of at most 1280 px a side.
   * Rejects, without a prompt, when the permission or the activity is missing.
   */
  capturePhoto(): Promise<string>;
}

export interface Torch {
  /** Rejects when the phone has no torch or the camera is in use. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** Vibration with alarm usage, which Android also allows in the background. */
export interface Vibrator {
  startVibration(durationMs: number): void;
  cancelVibration(): void;
}
