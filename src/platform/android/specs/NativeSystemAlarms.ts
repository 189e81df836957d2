import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setScheduleAlarm(wallTimeMs: number): void;
  cancelScheduleAlarm(): void;
  setWatchdogAlarm(delayMs: number): void;
  cancelWatchdogAlarm(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutSystemAlarms');
