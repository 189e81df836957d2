import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Absolute path of `Context.noBackupFilesDir`, with no trailing slash. */
  getNoBackupDirectory(): string;
  /** 0 is Sunday, 6 is Saturday. */
  getFirstWeekday(): number;
  /** Lowercase ISO 3166-1 alpha-2 code, or an empty string without a SIM. */
  getSimCountryCode(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutDeviceInfo');
