import type { Effect } from '../effectRunner';
import type { EngineContext } from '../EngineContext';
import { getSoundSource } from '../soundSource';
import { isSirenAudible } from '../statePredicates';
import { startSirenPlayback } from './sirenPlayback';
import { startSpokenWarning } from './spokenWarning';

export function createSirenOutput(context: EngineContext): Effect {
  return {
    name: 'siren',
    isNeeded: isSirenAudible,
    startEffect({ settings }) {
      const playback = startSirenPlayback(
        context.platform,
        getSoundSource(settings),
      );
      const stopWarning = settings.spokenWarning
        ? startSpokenWarning(context, playback)
        : undefined;
      return () => {
        stopWarning?.();
        playback.stop();
      };
    },
  };
}
