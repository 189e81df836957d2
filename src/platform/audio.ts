import type { LanguageCode } from '../types/languages';
import type { BundledSoundId } from '../types/sounds';

export type SoundSource =
  | { kind: 'bundled'; soundId: BundledSoundId }
  /** `uri` is a ringtone's content URI or a `FileStorage` path. */
  | { kind: 'custom'; uri: string };

/** `speaker` is the built-in speaker, also with earphones or during a call. */
export type AudioRoute = 'speaker' | 'systemDefault';

export interface PlaybackOptions {
  route: AudioRoute;
  /** Gain from 0 to 1, relative to the alarm stream's volume. */
  volume: number;
  /** Called at most once, asynchronously, and never after `stop`. The playback has then ended. */
  onError(error: unknown): void;
}

/** Each method is valid at any time, also while the sound is loading. */
export interface Playback {
  pause(): void;
  resume(): void;
  stop(): void;
}

export interface SoundPlayer {
  /** Loops `source` on the alarm stream. */
  playLoop(source: SoundSource, options: PlaybackOptions): Playback;
  /** Loads `source` without playing it. */
  canPlay(source: SoundSource): Promise<boolean>;
}

export interface Speech {
  hasOfflineVoice(language: LanguageCode): Promise<boolean>;
  /** Speaks on the alarm stream. Settles when the utterance ends, which may be never. */
  speakText(text: string, language: LanguageCode): Promise<void>;
  stopSpeaking(): void;
}

export interface VolumeLock {
  /** The alarm stream's volume index. */
  getAlarmVolume(): number;
  setAlarmVolume(volumeIndex: number): void;
  /** Requests transient audio focus and holds the alarm stream at its maximum. */
  acquireLock(): void;
  /** Abandons audio focus and leaves the volume as it is. */
  releaseLock(): void;
}
