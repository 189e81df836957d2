import { EventEmitter } from 'node:events';
import type { Voice } from 'react-native-tts';
import { FakeErrorLog } from '../../../dev/fakes/FakeErrorLog';
import { flushMicrotasks } from '../../../dev/fakes/promises';
import { createAndroidSpeech } from './speech';

function createVoice(language: string, overrides?: Partial<Voice>): Voice {
  return {
    id: language,
    name: language,
    language,
    quality: 300,
    latency: 200,
    networkConnectionRequired: false,
    notInstalled: false,
    ...overrides,
  };
}

function createFixture(voices = [createVoice('en-US')]) {
  const events = new EventEmitter();
  const library = {
    getInitStatus: jest.fn(async () => 'success'),
    voices: jest.fn(async () => voices),
    setDefaultVoice: jest.fn(async () => 'success'),
    speak: jest.fn(async () => 'utteranceId'),
    stop: jest.fn(async () => events.emit('tts-cancel')),
    addListener(eventName: string, listener: () => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
  const loadLibrary = jest.fn(() => library);
  const speech = createAndroidSpeech(
    loadLibrary,
    { getRegionCode: () => 'IN' },
    new FakeErrorLog(),
  );

  async function speakUntilEvent(eventName = 'tts-finish') {
    const utterance = speech.speakText('Put the phone down', 'en');
    await flushMicrotasks();
    events.emit(eventName);
    return utterance;
  }

  return { speech, library, loadLibrary, events, speakUntilEvent };
}

describe('hasOfflineVoice', () => {
  it.each([
    [true, 'an installed voice', createVoice('hi-IN')],
    [false, 'another language', createVoice('en-IN')],
    [
      false,
      'a network voice',
      createVoice('hi-IN', { networkConnectionRequired: true }),
    ],
    [
      false,
      'a voice that is not installed',
      createVoice('hi-IN', { notInstalled: true }),
    ],
  ])('resolves %s for %s', async (expected, _description, voice) => {
    const { speech } = createFixture([voice]);
    expect(await speech.hasOfflineVoice('hi')).toBe(expected);
  });

  it('matches Indonesian by its obsolete code', async () => {
    const { speech } = createFixture([createVoice('in-ID')]);
    expect(await speech.hasOfflineVoice('id')).toBe(true);
  });

  it('resolves false when the phone has no speech engine', async () => {
    const { speech, library } = createFixture();
    library.getInitStatus.mockRejectedValue(new Error('no_engine'));
    expect(await speech.hasOfflineVoice('en')).toBe(false);
  });
});

describe('speakText', () => {
  it('speaks on the alarm stream', async () => {
    const { library, speakUntilEvent } = createFixture();
    await speakUntilEvent();
    expect(library.speak).toHaveBeenCalledWith('Put the phone down', {
      androidParams: { KEY_PARAM_STREAM: 'STREAM_ALARM' },
    });
  });

  it('prefers a voice of the region of the phone', async () => {
    const { library, speakUntilEvent } = createFixture([
      createVoice('en-US', { quality: 400 }),
      createVoice('en-IN'),
    ]);
    await speakUntilEvent();
    expect(library.setDefaultVoice).toHaveBeenCalledWith('en-IN');
  });

  it('selects the highest quality when no voice has the region', async () => {
    const { library, speakUntilEvent } = createFixture([
      createVoice('en-GB'),
      createVoice('en-US', { quality: 400 }),
    ]);
    await speakUntilEvent();
    expect(library.setDefaultVoice).toHaveBeenCalledWith('en-US');
  });

  it('lists the voices once for repeated utterances', async () => {
    const { library, speakUntilEvent } = createFixture();
    await speakUntilEvent();
    await speakUntilEvent();
    expect(library.voices).toHaveBeenCalledTimes(1);
  });

  it('rejects when the language has no offline voice', async () => {
    const { speech } = createFixture();
    await expect(speech.speakText('Halt', 'de')).rejects.toThrow(
      'No offline voice',
    );
  });

  it('rejects when the engine reports an error', async () => {
    const { speakUntilEvent } = createFixture();
    await expect(speakUntilEvent('tts-error')).rejects.toThrow('tts-error');
  });

  it('removes its listeners when the utterance ends', async () => {
    const { events, speakUntilEvent } = createFixture();
    await speakUntilEvent();
    expect(events.eventNames()).toEqual([]);
  });
});

describe('stopSpeaking', () => {
  it('does not load the library when nothing was spoken', () => {
    const { speech, loadLibrary } = createFixture();
    speech.stopSpeaking();
    expect(loadLibrary).not.toHaveBeenCalled();
  });

  it('resolves the utterance in progress', async () => {
    const { speech } = createFixture();
    const utterance = speech.speakText('Stop', 'en');
    await flushMicrotasks();
    speech.stopSpeaking();
    await expect(utterance).resolves.toBeUndefined();
  });

  it('cancels an utterance that is waiting for the engine', async () => {
    const { speech, library } = createFixture();
    const utterance = speech.speakText('Stop', 'en');
    speech.stopSpeaking();
    await utterance;
    expect(library.speak).not.toHaveBeenCalled();
  });
});
