import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  placeCall(phoneNumber: string): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutDialer');
