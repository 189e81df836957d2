import type { i18n as I18n } from 'i18next';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Stores } from '../../store/createStores';
import type { ArmState } from '../../store/schemas/armState';
import type { Problem } from '../../types/alarm';
import type { AlarmInput, Readings } from '../stateMachine/AlarmInput';

/** The dependencies of every monitor, output and scheduler. */
export interface EngineContext {
  platform: PlatformServices;
  stores: Stores;
  i18n: I18n;
  readings: Readings;
  /** Applies `inputs` in order, then runs the effects. They are queued while others are being handled. */
  dispatch(...inputs: AlarmInput[]): void;
}

export type StopEffect = () => void;

/** A monitor or an output that runs exactly while the arm state needs it. */
export interface Effect {
  name: string;
  isNeeded(armState: ArmState): boolean;
  startEffect?(armState: ArmState): StopEffect;
  /** Runs after every input while the effect is needed. */
  updateEffect?(armState: ArmState): void;
}

/** Dispatches only a change, so that a periodic check causes no storage write. */
export function reportProblem(
  { stores, dispatch }: EngineContext,
  problem: Problem,
  isPresent: boolean,
): void {
  if (stores.armState.getState().problems.includes(problem) !== isPresent) {
    dispatch({ type: 'problemChanged', problem, isPresent });
  }
}

/** Refreshes the engine only for a change, so that a sample reaches nothing but its detector. */
export function reportReading<Name extends keyof Readings>(
  { readings, dispatch }: EngineContext,
  name: Name,
  value: Readings[Name],
): void {
  if (readings[name] !== value) {
    readings[name] = value;
    dispatch({ type: 'refreshRequested' });
  }
}
