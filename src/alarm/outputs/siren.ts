import type { Playback, SoundSource } from '../../platform/audio';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { CancelTimer } from '../../platform/time';
import type { AlarmSettings } from '../../store/schemas/settings';
import type { Effect, EngineContext } from '../engine/EngineContext';
import { isSirenAudible } from '../stateMachine/statePredicates';
import { startSpokenWarning } from './spokenWarning';

export const DEFAULT_SOUND_SOURCE: SoundSource = {
  kind: 'bundled',
  soundId: 'siren',
};

export function getSoundSource({
  soundId,
  customSoundUri,
}: Pick<AlarmSettings, 'soundId' | 'customSoundUri'>): SoundSource {
  if (soundId !== 'ringtone' && soundId !== 'file') {
    return { kind: 'bundled', soundId };
  }
  return customSoundUri === null
    ? DEFAULT_SOUND_SOURCE
    : { kind: 'custom', uri: customSoundUri };
}

export const SIREN_RETRY_DELAY_MS = 1000;

/** Loops `source`. After an error it falls back to the bundled siren, which is retried until stopped. */
function startSirenPlayback(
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
        route: 'speaker',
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

export function createSirenOutput(context: EngineContext): Effect {
  // A call pause restarts this effect within one alarm.
  let speechTimeoutEventId: string | undefined;
  return {
    name: 'siren',
    isNeeded: isSirenAudible,
    startEffect({ settings, event }) {
      const playback = startSirenPlayback(
        context.platform,
        getSoundSource(settings),
      );
      const stopWarning =
        settings.spokenWarning && event?.id !== speechTimeoutEventId
          ? startSpokenWarning(context, playback, () => {
              speechTimeoutEventId = event?.id;
            })
          : undefined;
      return () => {
        stopWarning?.();
        playback.stop();
      };
    },
  };
}
