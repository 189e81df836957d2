import type { i18n as I18n } from 'i18next';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Stores } from '../../store/createStores';
import type { ArmState, Problem } from '../../store/schemas/armState';
import type { AlarmInput, SensorReadings } from '../stateMachine/AlarmInput';

/** The dependencies of every monitor, output and scheduler. */
export interface EngineContext {
  platform: PlatformServices;
  stores: Stores;
  i18n: I18n;
  readings: SensorReadings;
  /** Sends `input` to the state machine. It is queued while another input is being processed. */
  dispatch(input: AlarmInput): void;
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
