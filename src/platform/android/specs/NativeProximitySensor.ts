import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Registers the sensor again if it is registered, so each call yields a current reading. */
  startObserving(): void;
  stopObserving(): void;
  /** Emits true for near and false for far. */
  readonly onReading: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutProximitySensor');
