import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `snapshotJson` is a serialized `AlarmSnapshot`, which Kotlin stores as it is. */
  applySnapshot(snapshotJson: string): Promise<void>;
  showAlarmScreen(): void;
  requestDeviceUnlock(): void;
  /** Returns the age of the queued arm request, or null without one, and clears it. */
  takeArmRequestAgeMs(): number | null;
  startObserving(): void;
  stopObserving(): void;
  readonly onWakeup: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutAlarmService');
