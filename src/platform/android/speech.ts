import type { TtsEvents, Voice } from 'react-native-tts';
import {
  findSupportedLanguage,
  type LanguageCode,
} from '../../types/languages';
import type { Speech } from '../audio';
import type { DeviceInfo } from '../device';
import type { ErrorLog } from '../system';

/** react-native-tts as it behaves on Android. Its own declaration of `speak` omits the promise. */
export interface SpeechLibrary {
  getInitStatus(): Promise<unknown>;
  voices(): Promise<Voice[]>;
  setDefaultVoice(voiceId: string): Promise<unknown>;
  /** Resolves when the utterance is queued. */
  speak(
    text: string,
    options: { androidParams: { KEY_PARAM_STREAM: 'STREAM_ALARM' } },
  ): Promise<unknown>;
  stop(): Promise<unknown>;
  addListener(eventName: TtsEvents, listener: () => void): { remove(): void };
}

function isOfflineVoiceOf(voice: Voice, language: LanguageCode): boolean {
  return (
    findSupportedLanguage(voice.language) === language &&
    !voice.networkConnectionRequired &&
    !voice.notInstalled
  );
}

function playUtterance(library: SpeechLibrary, text: string): Promise<void> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<void>((resolve, reject) => {
    subscriptions.push(
      library.addListener('tts-finish', () => resolve()),
      library.addListener('tts-cancel', () => resolve()),
      library.addListener('tts-error', () =>
        reject(new Error('The speech engine reported tts-error')),
      ),
    );
    library
      .speak(text, { androidParams: { KEY_PARAM_STREAM: 'STREAM_ALARM' } })
      .catch(reject);
  }).finally(() =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
}

export function createAndroidSpeech(
  loadLibrary: () => SpeechLibrary,
  deviceInfo: Pick<DeviceInfo, 'getRegionCode'>,
  errorLog: ErrorLog,
): Speech {
  let selectedLanguage: LanguageCode | undefined;
  let stopCount = 0;

  async function findOfflineVoice(
    language: LanguageCode,
  ): Promise<Voice | undefined> {
    const library = loadLibrary();
    // The first call binds the speech engine.
    await library.getInitStatus();
    const voices = (await library.voices())
      .filter(voice => isOfflineVoiceOf(voice, language))
      .sort((first, second) => second.quality - first.quality);
    const regionalTag = `${language}-${deviceInfo.getRegionCode()}`;
    return voices.find(voice => voice.language === regionalTag) ?? voices[0];
  }

  async function selectVoice(language: LanguageCode): Promise<void> {
    const voice = await findOfflineVoice(language);
    if (!voice) {
      throw new Error(`No offline voice is installed for language ${language}`);
    }
    await loadLibrary().setDefaultVoice(voice.id);
    selectedLanguage = language;
  }

  return {
    hasOfflineVoice: language =>
      findOfflineVoice(language).then(
        voice => voice !== undefined,
        // getInitStatus rejects on a phone with no speech engine.
        () => false,
      ),

    async speakText(text, language) {
      const initialStopCount = stopCount;
      if (language !== selectedLanguage) {
        await selectVoice(language);
      }
      if (stopCount === initialStopCount) {
        await playUtterance(loadLibrary(), text);
      }
    },

    stopSpeaking() {
      stopCount += 1;
      if (selectedLanguage !== undefined) {
        loadLibrary()
          .stop()
          .catch(error => errorLog.logError('stop speech', error));
      }
    },
  };
}
