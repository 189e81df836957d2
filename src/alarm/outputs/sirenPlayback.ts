import type { CancelTimer } from '../../platform/Clock';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Playback, SoundSource } from '../../platform/SoundPlayer';
import { DEFAULT_SOUND_SOURCE } from '../soundSource';

export const SIREN_RETRY_DELAY_MS = 1000;

/** Loops `source`. After an error it falls back to the bundled siren, which is retried until stopped. */
export function startSirenPlayback(
  {
    soundPlayer,
    clock,
    errorLog,
  }: Pick<PlatformServices, 'soundPlayer' | 'clock' | 'errorLog'>,
  source: SoundSource,
): Playback {
  let playback: Playback | undefined;
  let cancelRetry: CancelTimer | undefined;

  function playSource(currentSource: SoundSource): void {
    function handleError(error: unknown): void {
      errorLog.logError('play siren', error);
      if (currentSource === DEFAULT_SOUND_SOURCE) {
        cancelRetry = clock.startTimer(SIREN_RETRY_DELAY_MS, () =>
          playSource(DEFAULT_SOUND_SOURCE),
        );
      } else {
        playSource(DEFAULT_SOUND_SOURCE);
      }
    }
    try {
      playback = soundPlayer.playLoop(currentSource, {
        volume: 1,
        onError: handleError,
      });
    } catch (error) {
      handleError(error);
    }
  }

  playSource(source);
  return {
    pause: () => playback?.pause(),
    resume: () => playback?.resume(),
    stop() {
      cancelRetry?.();
      playback?.stop();
    },
  };
}
