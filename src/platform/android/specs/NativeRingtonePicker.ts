import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativeRingtone = {
  uri: string;
  name: string;
};

export interface Spec extends TurboModule {
  /** Resolves null when the owner cancels. */
  pickRingtone(): Promise<NativeRingtone | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutRingtonePicker');
