import type { i18n as I18n } from 'i18next';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Problem } from '../../store/armStateStore';
import type { Stores } from '../../store/createStores';
import type { RetryingWriter } from '../../store/retryingWriter';
import type { AlarmInput } from '../stateMachine/AlarmInput';

/** The dependencies of every monitor, output and scheduler. */
export interface EngineContext {
  platform: PlatformServices;
  stores: Stores;
  i18n: I18n;
  writer: RetryingWriter;
  /** Sends `input` to the state machine. It is queued while another input is being processed. */
  dispatch(input: AlarmInput): void;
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
