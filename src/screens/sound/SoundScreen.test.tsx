import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import type { TestApp } from '../../../dev/testing/TestApp';
import type { Settings } from '../../store/schemas/settings';
import { PREVIEW_DURATION_MS, PREVIEW_VOLUME } from './useSoundPreview';

async function openSound(settings?: Partial<Settings>) {
  const app = await renderApp({ isPro: true, settings });
  await pressButton('Settings');
  await pressButton(/^Sound/);
  return app;
}

async function openSoundWithoutPro(settings?: Partial<Settings>) {
  const app = await renderApp({ settings });
  await pressButton(/StayPut Pro/);
  await pressButton(/More sounds/);
  return app;
}

describe('choosing a sound', () => {
  it('saves a bundled sound', async () => {
    const app = await openSound();
    await pressControl('radio', 'Air horn');
    expect(app.stores.settings.getState().soundId).toBe('air_horn');
  });

  it('does not play the chosen sound', async () => {
    const app = await openSound();
    await pressControl('radio', 'Air horn');
    expect(app.phone.soundPlayer.audibleSound).toBeNull();
  });

  it('shows a picked ringtone by name in Settings', async () => {
    await openSound();
    await pressButton(/Choose a ringtone/);
    await pressButton('Back');
    expect(screen.getByText('Morning Bells')).toBeVisible();
  });

  it('keeps an imported file selectable after a bundled sound is chosen', async () => {
    const app = await openSound();
    await pressButton(/Choose a sound file/);
    await pressControl('radio', 'Laser');
    await pressControl('radio', /Guard dog/);
    expect(app.stores.settings.getState().soundId).toBe('file');
  });

  it('rings with the imported file when it is chosen again after a ringtone', async () => {
    const app = await openSound();
    await pressButton(/Choose a sound file/);
    await pressButton(/Choose a ringtone/);
    await pressControl('radio', /Guard dog/);
    await app.startRinging();
    expect(app.phone.soundPlayer.audibleSound?.source).toEqual({
      kind: 'custom',
      uri: app.phone.fileStorage.listFilePaths()[0],
    });
  });

  it('keeps the ringtone in the list after a file is imported', async () => {
    await openSound();
    await pressButton(/Choose a ringtone/);
    await pressButton(/Choose a sound file/);
    expect(
      screen.getByRole('radio', { name: /Morning Bells/ }),
    ).not.toBeChecked();
  });

  it('names the limit when a file is too large', async () => {
    const app = await openSound();
    app.phone.mediaPicker.soundFile = 'oversized';
    await pressButton(/Choose a sound file/);
    expect(screen.getByText(/That file is over 20 MB/)).toBeVisible();
  });

  it('flags a chosen sound that no longer plays', async () => {
    await openSound({ soundId: 'file', customSoundUri: '/files/missing' });
    expect(screen.getByText(/No longer plays/)).toBeVisible();
  });
});

describe('preview', () => {
  it('plays the sound at PREVIEW_VOLUME', async () => {
    const app = await openSound();
    await pressButton('Play Laser');
    expect(app.phone.soundPlayer.audibleSound).toMatchObject({
      source: { soundId: 'laser' },
      volume: PREVIEW_VOLUME,
    });
  });

  it('replaces the previous preview', async () => {
    const app = await openSound();
    await pressButton('Play Laser');
    await pressButton('Play Air horn');
    expect([...app.phone.soundPlayer.players]).toMatchObject([
      { source: { soundId: 'air_horn' } },
    ]);
  });

  it.each<[string, (app: TestApp) => Promise<void>]>([
    ['on Stop', () => pressButton('Stop Laser')],
    ['on Back', () => pressButton('Back')],
    [
      'after PREVIEW_DURATION_MS',
      app => app.advanceTimeMs(PREVIEW_DURATION_MS),
    ],
    ['in the background', app => app.runAction(() => app.phone.leaveApp())],
  ])('stops %s', async (_occasion, endPreview) => {
    const app = await openSound();
    await pressButton('Play Laser');
    await endPreview(app);
    expect(app.phone.soundPlayer.audibleSound).toBeNull();
  });

  it('does not resume when the app returns to the foreground', async () => {
    const app = await openSound();
    await pressButton('Play Laser');
    await app.runAction(() => app.phone.leaveApp());
    await app.runAction(() => app.phone.launchApp());
    expect(app.phone.soundPlayer.audibleSound).toBeNull();
  });

  it('shows a toast when the playback fails', async () => {
    const app = await openSound();
    app.phone.soundPlayer.behaviors.bundled = 'fail';
    await pressButton('Play Laser');
    expect(screen.getByText('This sound cannot be played.')).toBeOnTheScreen();
  });
});

describe('without Pro', () => {
  it('opens the Pro screen from a locked sound', async () => {
    await openSoundWithoutPro();
    await pressButton('Laser');
    expect(screen.getByRole('heading', { name: 'StayPut Pro' })).toBeVisible();
  });

  it('keeps the stored Pro sound when the siren is pressed', async () => {
    const app = await openSoundWithoutPro({ soundId: 'laser' });
    await pressControl('radio', 'Classic siren');
    expect(app.stores.settings.getState().soundId).toBe('laser');
  });
});
