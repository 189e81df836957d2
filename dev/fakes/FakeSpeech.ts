import type { Speech } from '../../src/platform/audio';
import type { Clock } from '../../src/platform/time';
import type { LanguageCode } from '../../src/types/languages';
import { applyBehavior, type CallBehavior } from './promises';

export const UTTERANCE_DURATION_MS = 2500;

export interface Utterance {
  text: string;
  language: LanguageCode;
}

export class FakeSpeech implements Speech {
  behavior: CallBehavior = 'succeed';
  languagesWithoutVoice: LanguageCode[] = [];
  currentUtterance: Utterance | null = null;
  /** Every request, including those that failed. */
  readonly utterances: Utterance[] = [];
  private endUtterance: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  async hasOfflineVoice(language: LanguageCode): Promise<boolean> {
    return !this.languagesWithoutVoice.includes(language);
  }

  async speakText(text: string, language: LanguageCode): Promise<void> {
    this.stopSpeaking();
    this.utterances.push({ text, language });
    if (this.languagesWithoutVoice.includes(language)) {
      throw new Error(`No offline voice for language ${language}`);
    }
    if (this.behavior !== 'succeed') {
      return applyBehavior(this.behavior, 'speakText');
    }
    this.currentUtterance = { text, language };
    const cancelTimer = this.clock.startTimer(UTTERANCE_DURATION_MS, () =>
      this.stopSpeaking(),
    );
    return new Promise(resolve => {
      this.endUtterance = (): void => {
        cancelTimer();
        resolve();
      };
    });
  }

  stopSpeaking(): void {
    this.currentUtterance = null;
    this.endUtterance?.();
  }

  releaseProcessResources(): void {
    this.stopSpeaking();
  }
}
