import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * `snapshotJson` is a serialized `AlarmSnapshot`. It stops the service only
   * if no wakeup is newer than `lastWakeupId`.
   */
  applySnapshot(snapshotJson: string, lastWakeupId: number): Promise<void>;
  showAlarmScreen(): void;
  requestDeviceUnlock(): void;
  /** Returns the age of the queued arm request, or null without one, and clears it. */
  takeArmRequestAgeMs(): number | null;
  startObserving(): void;
  stopObserving(): void;
  /** Emits a wakeup ID. `startObserving` repeats one that no snapshot has followed. */
  readonly onWakeup: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutAlarmService');
