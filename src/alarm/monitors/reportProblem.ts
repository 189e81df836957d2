import type { Problem } from '../../store/armStateStore';
import type { EngineContext } from '../EngineContext';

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
