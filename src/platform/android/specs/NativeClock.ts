import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getMonotonicTimeMs(): number;
  getBootCount(): number;
  getUtcOffsetMs(wallTimeMs: number): number;
  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  /** Emits the `timerId` of a timer that has expired. */
  readonly onTimerExpired: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutClock');
