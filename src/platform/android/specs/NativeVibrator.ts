import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  startVibration(durationMs: number): void;
  cancelVibration(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutVibrator');
