import { UTTERANCE_DURATION_MS } from '../../../dev/fakes/FakeSpeech';
import { startApp } from '../../../dev/testing/TestApp';
import { TEST_PIN } from '../../../dev/testPins';
import { DEFAULT_SOUND_SOURCE } from './siren';
import { SIREN_BURST_MS, SPEECH_TIMEOUT_MS } from './spokenWarning';

describe('sound', () => {
  it('plays the chosen ringtone', async () => {
    const uri = 'content://media/internal/audio/media/7';
    const app = await startApp({
      isPro: true,
      settings: { soundId: 'ringtone', customSoundUri: uri },
    });
    await app.startRinging();
    expect(app.phone.soundPlayer.audibleSound.source).toEqual({
      kind: 'custom',
      uri,
    });
  });

  it('falls back to the bundled siren when the file is deleted', async () => {
    const app = await startApp({
      isPro: true,
      settings: { soundId: 'file', customSoundUri: '/files/deleted.mp3' },
    });
    await app.startRinging();
    expect(app.phone.soundPlayer.audibleSound.source).toEqual(
      DEFAULT_SOUND_SOURCE,
    );
  });

  it('restarts the bundled siren after a playback error', async () => {
    const app = await startApp();
    await app.startRinging();
    app.phone.soundPlayer.failPlayback();
    app.phone.soundPlayer.failPlayback();
    await app.advanceTimeMs(1000);
    expect(app.phone.isSirenAudible).toBe(true);
  });
});

describe('spoken warning', () => {
  async function reachFirstUtterance(setUp?) {
    const app = await startApp({
      isPro: true,
      settings: { spokenWarning: true, language: 'de' },
      setUp,
    });
    await app.startRinging();
    await app.advanceTimeMs(SIREN_BURST_MS);
    return app;
  }

  it("uses the app's language", async () => {
    const app = await reachFirstUtterance();
    expect(app.phone.speech.currentUtterance.language).toBe('de');
  });

  it('pauses the siren for the length of the utterance', async () => {
    const app = await reachFirstUtterance();
    expect(app.phone.isSirenAudible).toBe(false);
    await app.advanceTimeMs(UTTERANCE_DURATION_MS);
    expect(app.phone.isSirenAudible).toBe(true);
  });

  it('repeats after each siren burst', async () => {
    const app = await reachFirstUtterance();
    await app.advanceTimeMs(2 * (UTTERANCE_DURATION_MS + SIREN_BURST_MS));
    expect(app.phone.speech.utterances).toHaveLength(3);
  });

  it('resumes the siren at the timeout when speech never finishes', async () => {
    const app = await reachFirstUtterance(
      phone => (phone.speech.behavior = 'hang'),
    );
    await app.advanceTimeMs(SPEECH_TIMEOUT_MS);
    expect(app.phone.isSirenAudible).toBe(true);
  });

  it('speaks no more in an alarm after one timeout', async () => {
    const app = await reachFirstUtterance(
      phone => (phone.speech.behavior = 'hang'),
    );
    await app.advanceTimeMs(SPEECH_TIMEOUT_MS);
    app.phone.deviceMonitor.setCallState('active');
    app.phone.deviceMonitor.setCallState('idle');
    await app.advanceTimeMs(60_000);
    expect(app.phone.speech.utterances).toHaveLength(1);
  });

  it('never pauses the siren without an offline voice', async () => {
    const app = await reachFirstUtterance(
      phone => (phone.speech.languagesWithoutVoice = ['de']),
    );
    expect(app.phone.isSirenAudible).toBe(true);
  });

  it('stops in mid-utterance at the PIN', async () => {
    const app = await reachFirstUtterance();
    app.engine.submitPin(TEST_PIN);
    expect(app.phone.speech.currentUtterance).toBeNull();
  });
});
