import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getAlarmVolume(): number;
  setAlarmVolume(volumeIndex: number): void;
  acquireLock(): void;
  releaseLock(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutVolumeLock');
