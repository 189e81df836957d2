import type { BundledSoundId } from '../types/sounds';

export type SoundSource =
  | { kind: 'bundled'; soundId: BundledSoundId }
  /** `uri` is a ringtone's content URI or a `FileStorage` path. */
  | { kind: 'custom'; uri: string };

export interface PlaybackOptions {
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
  /** Loops `source` on the alarm stream through the built-in speaker. */
  playLoop(source: SoundSource, options: PlaybackOptions): Playback;
  /** Loads `source` without playing it. */
  canPlay(source: SoundSource): Promise<boolean>;
}
