import type Sound from 'react-native-sound';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { flushMicrotasks } from '../../../dev/fakes/promises';
import type { SoundSource } from '../audio';
import { createAndroidSoundPlayer, SOUND_LOAD_TIMEOUT_MS } from './soundPlayer';

const SIREN: SoundSource = { kind: 'bundled', soundId: 'siren' };
const LOAD_ERROR = { code: -1, message: 'resource not found' };

function createFixture() {
  const sound = {
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    setNumberOfLoops: jest.fn(),
    setVolume: jest.fn(),
    getDuration: jest.fn(() => 2),
  };
  const SoundClass = Object.assign(jest.fn().mockReturnValue(sound), {
    setCategory: jest.fn(),
  });
  const clock = new FakeClock();
  const player = createAndroidSoundPlayer(
    SoundClass as unknown as typeof Sound,
    clock,
  );

  async function finishLoading(error: object | null = null) {
    const [, , onLoad] = SoundClass.mock.lastCall;
    onLoad(error);
    await flushMicrotasks();
  }

  return { player, sound, SoundClass, clock, finishLoading };
}

function startPlayback(source: SoundSource = SIREN) {
  const fixture = createFixture();
  const onError = jest.fn();
  const playback = fixture.player.playLoop(source, {
    route: 'speaker',
    volume: 0.4,
    onError,
  });
  return { ...fixture, playback, onError };
}

describe('playLoop', () => {
  it('selects the alarm stream with mixWithOthers', () => {
    const { SoundClass } = startPlayback();
    expect(SoundClass.setCategory).toHaveBeenCalledWith('Alarm', true);
  });

  it.each<[string, SoundSource]>([
    ['siren', SIREN],
    ['content://media/7', { kind: 'custom', uri: 'content://media/7' }],
  ])('loads %s with an empty basePath', (name, source) => {
    const { SoundClass } = startPlayback(source);
    expect(SoundClass).toHaveBeenCalledWith(
      name,
      '',
      expect.any(Function),
      expect.anything(),
    );
  });

  it('loops the loaded sound indefinitely', async () => {
    const { sound, finishLoading } = startPlayback();
    await finishLoading();
    expect(sound.setNumberOfLoops).toHaveBeenCalledWith(-1);
  });

  it('passes the route to the library', () => {
    const { SoundClass } = startPlayback();
    expect(SoundClass.mock.lastCall[3]).toEqual({ route: 'speaker' });
  });

  it('applies the volume option', async () => {
    const { sound, finishLoading } = startPlayback();
    await finishLoading();
    expect(sound.setVolume).toHaveBeenCalledWith(0.4);
  });

  it('plays the sound once it has loaded', async () => {
    const { sound, finishLoading } = startPlayback();
    await finishLoading();
    expect(sound.play).toHaveBeenCalledTimes(1);
  });

  it('stays silent when paused during loading', async () => {
    const { playback, sound, finishLoading } = startPlayback();
    playback.pause();
    await finishLoading();
    expect(sound.play).not.toHaveBeenCalled();
  });

  it('plays when paused and resumed during loading', async () => {
    const { playback, sound, finishLoading } = startPlayback();
    playback.pause();
    playback.resume();
    await finishLoading();
    expect(sound.play).toHaveBeenCalledTimes(1);
  });

  it('releases the sound unplayed when stopped during loading', async () => {
    const { playback, sound, finishLoading } = startPlayback();
    playback.stop();
    await finishLoading();
    expect(sound.play).not.toHaveBeenCalled();
    expect(sound.release).toHaveBeenCalledTimes(1);
  });

  it('ignores resume after stop', async () => {
    const { playback, sound, finishLoading } = startPlayback();
    await finishLoading();
    playback.stop();
    playback.resume();
    expect(sound.play).toHaveBeenCalledTimes(1);
  });

  it('calls onError when loading fails', async () => {
    const { onError, finishLoading } = startPlayback();
    await finishLoading(LOAD_ERROR);
    expect(onError.mock.lastCall[0].message).toContain('resource not found');
  });

  it('calls onError when loading times out', async () => {
    const { onError, clock } = startPlayback();
    await clock.advanceTimeAsync(SOUND_LOAD_TIMEOUT_MS);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('releases a sound that loads after the timeout', async () => {
    const { sound, clock, finishLoading } = startPlayback();
    await clock.advanceTimeAsync(SOUND_LOAD_TIMEOUT_MS);
    await finishLoading();
    expect(sound.release).toHaveBeenCalledTimes(1);
  });

  it('calls onError once when playback fails twice', async () => {
    const { sound, onError, finishLoading } = startPlayback();
    await finishLoading();
    const [onEnd] = sound.play.mock.lastCall;
    onEnd(false);
    onEnd(false);
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('does not call onError after stop', async () => {
    const { playback, onError, finishLoading } = startPlayback();
    playback.stop();
    await finishLoading(LOAD_ERROR);
    expect(onError).not.toHaveBeenCalled();
  });
});

describe('canPlay', () => {
  it('resolves true for a sound that loads', async () => {
    const { player, finishLoading } = createFixture();
    const result = player.canPlay(SIREN);
    await finishLoading();
    expect(await result).toBe(true);
  });

  it('releases the loaded sound', async () => {
    const { player, sound, finishLoading } = createFixture();
    const result = player.canPlay(SIREN);
    await finishLoading();
    await result;
    expect(sound.release).toHaveBeenCalledTimes(1);
  });

  it('resolves false when loading fails', async () => {
    const { player, finishLoading } = createFixture();
    const result = player.canPlay(SIREN);
    await finishLoading(LOAD_ERROR);
    expect(await result).toBe(false);
  });

  it('resolves false when the duration is 0', async () => {
    const { player, sound, finishLoading } = createFixture();
    sound.getDuration.mockReturnValue(0);
    const result = player.canPlay(SIREN);
    await finishLoading();
    expect(await result).toBe(false);
  });
});
