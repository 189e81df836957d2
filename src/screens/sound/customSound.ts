import { v4 as createUuid } from 'uuid';
import { runIsolatedAsync } from '../../async/runIsolated';
import type { AppServices } from '../../services/createAppServices';

export const MAX_SOUND_FILE_MEGABYTES = 20;
const MAX_SOUND_FILE_BYTES = MAX_SOUND_FILE_MEGABYTES * 1024 * 1024;

export type CustomSoundId = 'ringtone' | 'file';
type SoundImportResult =
  'saved' | 'canceled' | 'tooLarge' | 'unplayable' | 'failed';
type ImportServices = Pick<AppServices, 'platform' | 'stores'>;

/** An imported file has an absolute path, and a ringtone a URI with a scheme. */
export function getCustomSoundId(uri: string): CustomSoundId {
  return uri.startsWith('/') ? 'file' : 'ringtone';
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

/** Test-loads and selects the sound at `uri`, then deletes the file that is not in use. */
async function saveCustomSound(
  services: ImportServices,
  { uri, name }: { uri: string; name: string },
): Promise<SoundImportResult> {
  const { platform, stores } = services;
  let unusedUri: string | null = uri;
  try {
    if (!(await platform.soundPlayer.canPlay({ kind: 'custom', uri }))) {
      return 'unplayable';
    }
    const previousUri = stores.settings.getState().customSoundUri;
    stores.settings.saveChanges({
      soundId: getCustomSoundId(uri),
      customSoundUri: uri,
      customSoundName: name,
    });
    unusedUri = previousUri;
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
