import type { LanguageCode } from '../types/languages';

export interface Speech {
  hasOfflineVoice(language: LanguageCode): Promise<boolean>;
  /** Speaks on the alarm stream. Settles when the utterance ends, which may be never. */
  speakText(text: string, language: LanguageCode): Promise<void>;
  stopSpeaking(): void;
}
