import { runIsolated } from '../async/runIsolated';
import type { CancelTimer } from '../platform/Clock';
import type { PlatformServices } from '../platform/PlatformServices';
import type { ArmState } from '../store/armStateStore';

const START_RETRY_DELAY_MS = 1000;

export type StopEffect = () => void;

/** A monitor or an output that runs exactly while the arm state needs it. */
export interface Effect {
  name: string;
  isNeeded(armState: ArmState): boolean;
  startEffect(armState: ArmState): StopEffect;
}

interface EffectRunner {
  /** Stops the effects that are no longer needed, last first, then starts the missing ones. */
  syncEffects(armState: ArmState): void;
}

/**
 * An effect's error does not affect the others, and a failed start is retried. The retry calls
 * `requestRefresh`, so that an input dispatched by a starting effect waits for the sync.
 */
export function createEffectRunner(
  { clock, errorLog }: Pick<PlatformServices, 'clock' | 'errorLog'>,
  requestRefresh: () => void,
  effects: Effect[],
): EffectRunner {
  const runningEffects = new Map<Effect, StopEffect>();
  let cancelRetry: CancelTimer | undefined;

  function syncEffects(armState: ArmState): void {
    cancelRetry?.();
    for (const [effect, stopEffect] of [...runningEffects].reverse()) {
      if (!effect.isNeeded(armState)) {
        runningEffects.delete(effect);
        runIsolated(errorLog, `stop ${effect.name}`, stopEffect);
      }
    }
    const isMissing = (effect: Effect): boolean =>
      effect.isNeeded(armState) && !runningEffects.has(effect);
    for (const effect of effects.filter(isMissing)) {
      runIsolated(errorLog, `start ${effect.name}`, () =>
        runningEffects.set(effect, effect.startEffect(armState)),
      );
    }
    if (effects.some(isMissing)) {
      cancelRetry = clock.startTimer(START_RETRY_DELAY_MS, requestRefresh);
    }
  }

  return { syncEffects };
}
