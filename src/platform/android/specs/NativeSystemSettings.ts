import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** True for each requirement that is met. */
export type NativeSystemStatus = {
  fullScreenIntent: boolean;
  overlay: boolean;
  backgroundUsage: boolean;
  hibernationExemption: boolean;
  audibleAlarms: boolean;
  screenLock: boolean;
};

export type NativeSystemPage =
  | 'fullScreenIntent'
  | 'overlay'
  | 'batteryExemption'
  | 'backgroundUsage'
  | 'hibernationExemption'
  | 'audibleAlarms'
  | 'screenLock'
  | 'appInfo'
  | 'security'
  | 'vendorAutostart'
  | 'vendorPermissions';

export interface Spec extends TurboModule {
  getStatus(): Promise<NativeSystemStatus>;
  /** Opens App info when the phone lacks `page`. */
  openPage(page: NativeSystemPage): Promise<void>;
  /** Resolves false when canceled, and rejects without a secure lock. */
  confirmScreenLock(title: string, message: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutSystemSettings');
