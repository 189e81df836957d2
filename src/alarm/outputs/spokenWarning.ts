import { runIsolated, runIsolatedAsync } from '../../async/runIsolated';
import type { Playback } from '../../platform/audio';
import type { LanguageCode } from '../../types/languages';
import type { EngineContext, StopEffect } from '../engine/EngineContext';

export const SIREN_BURST_MS = 8000;
export const SPEECH_TIMEOUT_MS = 5000;

/** Alternates siren bursts with the warning. Without an offline voice the siren never pauses,
 * nor does it again after an utterance has timed out. */
export function startSpokenWarning(
  { platform, i18n }: EngineContext,
  siren: Playback,
  onTimeout: () => void,
): StopEffect {
  const { clock, speech, errorLog } = platform;
  const language = i18n.language as LanguageCode;
  let hasVoice = false;
  // Identifies the current burst or utterance, so that an utterance that ends late is ignored.
  let phaseIndex = 0;
  let cancelTimer = clock.startTimer(SIREN_BURST_MS, startUtterance);

  function endPhase(): void {
    phaseIndex += 1;
    cancelTimer();
    runIsolated(errorLog, 'stop speech', () => speech.stopSpeaking());
  }

  function startBurst(): void {
    endPhase();
    cancelTimer = clock.startTimer(SIREN_BURST_MS, startUtterance);
    siren.resume();
  }

  async function startUtterance(): Promise<void> {
    const utteranceIndex = phaseIndex;
    cancelTimer = clock.startTimer(SPEECH_TIMEOUT_MS, () => {
      hasVoice = false;
      onTimeout();
      startBurst();
    });
    if (hasVoice) {
      siren.pause();
      await runIsolatedAsync(errorLog, 'speak warning', () =>
        speech.speakText(i18n.t('spokenWarningText'), language),
      );
    }
    if (utteranceIndex === phaseIndex) {
      startBurst();
    }
  }

  runIsolatedAsync(errorLog, 'find offline voice', async () => {
    hasVoice = await speech.hasOfflineVoice(language);
  });
  return endPhase;
}
