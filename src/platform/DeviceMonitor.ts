import type { Unsubscribe } from './Unsubscribe';

/** `unknown` includes the not-ready and error states of a modem reset. */
export type SimSlotState = 'present' | 'absent' | 'unknown';
export type CallState = 'idle' | 'ringing' | 'active';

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
  isAirplaneModeOn: boolean;
  simSlots: SimSlotState[];
  earphones: Earphones[];
  callState: CallState;
  /** True while any app plays audio with alarm usage. */
  isAlarmAudioPlaying: boolean;
  /** Wall time of the next alarm set in a clock app. */
  nextClockAlarmMs: number | null;
}

export interface DeviceMonitor {
  /** Reads the current state. It needs no subscription. */
  getState(): DeviceState;
  /** System listeners are registered only while a subscription exists. */
  subscribe(listener: (state: DeviceState) => void): Unsubscribe;
}
