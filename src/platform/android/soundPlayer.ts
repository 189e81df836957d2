import type Sound from 'react-native-sound';
import { rejectAfterTimeout } from '../../async/timers';
import type {
  AudioRoute,
  Playback,
  PlaybackOptions,
  SoundPlayer,
  SoundSource,
} from '../audio';
import type { Clock } from '../time';

/** The library never calls back when `MediaPlayer.prepareAsync` throws. */
export const SOUND_LOAD_TIMEOUT_MS = 3000;
const INFINITE_LOOP_COUNT = -1;

function createPlayback(
  pendingSound: Promise<Sound>,
  { volume, onError }: PlaybackOptions,
): Playback {
  let sound: Sound | undefined;
  let isPaused = false;
  let isStopped = false;

  function stop(): void {
    isStopped = true;
    sound?.release();
    sound = undefined;
  }

  function reportError(error: unknown): void {
    if (!isStopped) {
      stop();
      onError(error);
    }
  }

  function pause(): void {
    isPaused = true;
    sound?.pause();
  }

  function resume(): void {
    isPaused = false;
    // A looping player calls back only when it fails.
    sound?.play(() => reportError(new Error('MediaPlayer stopped playback')));
  }

  pendingSound
    .then(loadedSound => {
      if (isStopped) {
        loadedSound.release();
        return;
      }
      sound = loadedSound;
      // The library ignores both settings until the sound has loaded.
      sound.setNumberOfLoops(INFINITE_LOOP_COUNT);
      sound.setVolume(volume);
      if (!isPaused) {
        resume();
      }
    })
    .catch(reportError);

  return { pause, resume, stop };
}

export function createAndroidSoundPlayer(
  SoundClass: typeof Sound,
  clock: Clock,
): SoundPlayer {
  function prepareSound(
    source: SoundSource,
    route: AudioRoute,
  ): Promise<Sound> {
    const name = source.kind === 'bundled' ? source.soundId : source.uri;
    return new Promise((resolve, reject) => {
      // mixWithOthers must be true: the library otherwise pauses on audio focus loss.
      SoundClass.setCategory('Alarm', true);
      // basePath must be passed: a callback in its position becomes part of the path.
      const sound: Sound = new SoundClass(
        name,
        '',
        error => {
          if (error) {
            reject(new Error(`Cannot load ${name}: ${JSON.stringify(error)}`));
          } else {
            resolve(sound);
          }
        },
        { route },
      );
    });
  }

  async function loadSound(
    source: SoundSource,
    route: AudioRoute,
  ): Promise<Sound> {
    const pendingSound = prepareSound(source, route);
    try {
      return await rejectAfterTimeout(
        pendingSound,
        SOUND_LOAD_TIMEOUT_MS,
        clock,
      );
    } catch (error) {
      // A player that loads after the timeout has no other owner.
      pendingSound.then(
        sound => sound.release(),
        () => {},
      );
      throw error;
    }
  }

  return {
    playLoop: (source, options) =>
      createPlayback(loadSound(source, options.route), options),

    canPlay: source =>
      loadSound(source, 'systemDefault').then(
        sound => {
          // A header with no samples loads, and would loop as silence.
          const hasSamples = sound.getDuration() !== 0;
          sound.release();
          return hasSamples;
        },
        () => false,
      ),
  };
}
