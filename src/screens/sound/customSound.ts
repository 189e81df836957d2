import { v4 as createUuid } from 'uuid';
import { runIsolatedAsync } from '../../async/runIsolated';
import type { AppServices } from '../../services/createAppServices';
import type { CustomSound, Settings } from '../../store/schemas/settings';

export const MAX_SOUND_FILE_MEGABYTES = 20;
const MAX_SOUND_FILE_BYTES = MAX_SOUND_FILE_MEGABYTES * 1024 * 1024;

export const CUSTOM_SOUND_IDS = ['ringtone', 'file'] as const;

export type CustomSoundId = (typeof CUSTOM_SOUND_IDS)[number];
export type SoundSelectionChanges = Partial<Settings> &
  Pick<Settings, 'soundId'>;
type SoundImportResult =
  'saved' | 'canceled' | 'tooLarge' | 'unplayable' | 'failed';
type ImportServices = Pick<AppServices, 'platform' | 'stores'>;

/** An imported file has an absolute path, and a ringtone a URI with a scheme. */
export function getCustomSoundId(uri: string): CustomSoundId {
  return uri.startsWith('/') ? 'file' : 'ringtone';
}

/** The settings hold at most one ringtone and one file. */
export function findCustomSound(
  { customSoundUri, customSoundName, alternateCustomSound }: Settings,
  soundId: CustomSoundId,
): CustomSound | null {
  const sounds = [
    customSoundUri === null
      ? null
      : { uri: customSoundUri, name: customSoundName },
    alternateCustomSound,
  ];
  return (
    sounds.find(sound => sound && getCustomSoundId(sound.uri) === soundId) ??
    null
  );
}

/** The changes that make `sound` the alarm sound, and keep the custom sound of the other kind. */
export function getSelectionChanges(
  settings: Settings,
  sound: CustomSound,
): SoundSelectionChanges {
  const soundId = getCustomSoundId(sound.uri);
  const otherSoundId = soundId === 'file' ? 'ringtone' : 'file';
  return {
    soundId,
    customSoundUri: sound.uri,
    customSoundName: sound.name,
    alternateCustomSound: findCustomSound(settings, otherSoundId),
  };
}

async function deleteImportedFile(
  { platform }: ImportServices,
  uri: string | null,
): Promise<void> {
  if (uri !== null && getCustomSoundId(uri) === 'file') {
    await runIsolatedAsync(platform.errorLog, 'delete sound file', () =>
      platform.fileStorage.deleteFile(uri),
    );
  }
}

/** Test-loads and selects the sound at `uri`, then deletes the file that was refused or replaced. */
async function saveCustomSound(
  services: ImportServices,
  { uri, name }: CustomSound,
): Promise<SoundImportResult> {
  const { platform, stores } = services;
  let unusedUri: string | null = uri;
  try {
    if (!(await platform.soundPlayer.canPlay({ kind: 'custom', uri }))) {
      return 'unplayable';
    }
    const settings = stores.settings.getState();
    stores.settings.saveChanges(getSelectionChanges(settings, { uri, name }));
    unusedUri = findCustomSound(settings, getCustomSoundId(uri))?.uri ?? null;
    return 'saved';
  } finally {
    await deleteImportedFile(services, unusedUri);
  }
}

async function importRingtone(
  services: ImportServices,
): Promise<SoundImportResult> {
  const ringtone = await services.platform.mediaPicker.pickRingtone();
  return ringtone === null ? 'canceled' : saveCustomSound(services, ringtone);
}

async function importSoundFile(
  services: ImportServices,
): Promise<SoundImportResult> {
  const { fileStorage, mediaPicker } = services.platform;
  const file = await mediaPicker.pickSoundFile();
  if (file === null) {
    return 'canceled';
  }
  if (file.sizeBytes > MAX_SOUND_FILE_BYTES) {
    return 'tooLarge';
  }
  // The name needs no extension: MediaPlayer detects the format from the content.
  const uri = await fileStorage.importFile(
    await file.createTemporaryCopy(),
    `sound-${createUuid()}`,
  );
  return saveCustomSound(services, { uri, name: file.name });
}

/** Opens the picker for `soundId`. Any result but `saved` leaves the stored sound as it was. */
export async function importCustomSound(
  services: ImportServices,
  soundId: CustomSoundId,
): Promise<SoundImportResult> {
  const importSound = soundId === 'file' ? importSoundFile : importRingtone;
  try {
    return await importSound(services);
  } catch (error) {
    services.platform.errorLog.logError(`import ${soundId}`, error);
    return 'failed';
  }
}
