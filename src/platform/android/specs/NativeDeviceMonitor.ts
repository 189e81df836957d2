import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** One audio output. Bluetooth earphones have one per profile. */
export type NativeAudioOutput = {
  connection: 'wired' | 'bluetooth' | 'bluetoothCall';
  address: string;
};

export type NativeDeviceState = {
  isPluggedIn: boolean;
  isScreenOn: boolean;
  isDeviceSecure: boolean;
  isDeviceLocked: boolean;
  isKeyguardLocked: boolean;
  isAirplaneModeOn: boolean;
  simSlots: Array<'present' | 'absent' | 'unknown'>;
  audioOutputs: NativeAudioOutput[];
  callState: 'idle' | 'ringing' | 'active' | 'communication';
  isAlarmAudioPlaying: boolean;
  isAlarmMuted: boolean;
  nextClockAlarmMs: number | null;
};

export interface Spec extends TurboModule {
  getState(): NativeDeviceState;
  startObserving(): void;
  stopObserving(): void;
  /** Emits the state once after `startObserving`, then at each change. */
  readonly onStateChange: CodegenTypes.EventEmitter<NativeDeviceState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutDeviceMonitor');
