import type { FakePhone } from '../../../dev/fakes/FakePhone';
import { startApp } from '../../../dev/testing/TestApp';
import { importCustomSound } from './customSound';

async function startAppWithSoundFile() {
  const app = await startApp({ isPro: true });
  await importCustomSound(app.services, 'file');
  return app;
}

it('selects a copy of the picked file in app storage', async () => {
  const { phone, stores } = await startAppWithSoundFile();
  expect(stores.settings.getState()).toMatchObject({
    soundId: 'file',
    customSoundUri: phone.fileStorage.listFilePaths()[0],
    customSoundName: 'Guard dog.mp3',
  });
});

it('selects the picked ringtone by its URI', async () => {
  const { phone, services, stores } = await startApp({ isPro: true });
  await importCustomSound(services, 'ringtone');
  expect(stores.settings.getState()).toMatchObject({
    soundId: 'ringtone',
    customSoundUri: phone.mediaPicker.ringtone.uri,
  });
});

it('deletes the file that another file replaces', async () => {
  const { phone, services, stores } = await startAppWithSoundFile();
  await importCustomSound(services, 'file');
  expect(phone.fileStorage.listFilePaths()).toEqual([
    stores.settings.getState().customSoundUri,
  ]);
});

it('keeps the imported file when a ringtone is chosen', async () => {
  const { phone, services } = await startAppWithSoundFile();
  await importCustomSound(services, 'ringtone');
  await importCustomSound(services, 'ringtone');
  expect(phone.fileStorage.listFilePaths()).toHaveLength(1);
});

it('deletes the replaced file while a ringtone is chosen', async () => {
  const { phone, services, stores } = await startAppWithSoundFile();
  await importCustomSound(services, 'ringtone');
  await importCustomSound(services, 'file');
  expect(phone.fileStorage.listFilePaths()).toEqual([
    stores.settings.getState().customSoundUri,
  ]);
});

it('refuses a ringtone that does not load', async () => {
  const { phone, services } = await startApp({ isPro: true });
  phone.soundPlayer.behaviors.custom = 'fail';
  expect(await importCustomSound(services, 'ringtone')).toBe('unplayable');
});

it.each<[string, string, (phone: FakePhone) => unknown]>([
  [
    'canceled',
    'the picker is canceled',
    phone => (phone.mediaPicker.behavior = 'cancel'),
  ],
  [
    'tooLarge',
    'the file is over 20 MB',
    phone => (phone.mediaPicker.soundFile = 'oversized'),
  ],
  [
    'unplayable',
    'the file is corrupt',
    phone => (phone.mediaPicker.soundFile = 'corrupt'),
  ],
  [
    'failed',
    'the picker fails',
    phone => (phone.mediaPicker.behavior = 'fail'),
  ],
  [
    'failed',
    'the disk is full',
    phone => (phone.fileStorage.isDiskFull = true),
  ],
  [
    'failed',
    'the settings write fails',
    phone => (phone.storage.failsWrites = true),
  ],
])(
  'returns %s and changes nothing when %s',
  async (expectedResult, _condition, setUpFailure) => {
    const { phone, services, stores } = await startAppWithSoundFile();
    const settings = stores.settings.getState();
    setUpFailure(phone);
    expect(await importCustomSound(services, 'file')).toBe(expectedResult);
    expect(stores.settings.getState()).toEqual(settings);
    expect(phone.fileStorage.listFilePaths()).toEqual([
      settings.customSoundUri,
    ]);
  },
);
