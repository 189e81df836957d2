import { v4 as createUuid } from 'uuid';
import type { AppServices } from '../../services/createAppServices';

/** Stores `billPhotoPath`, and deletes the previous file only after that has succeeded. */
export async function saveBillPhotoPath(
  { platform, stores }: AppServices,
  billPhotoPath: string | null,
): Promise<void> {
  const previousPath = stores.theftKit.getState().billPhotoPath;
  stores.theftKit.saveChanges({ billPhotoPath, hasUnsentChanges: true });
  if (previousPath !== null) {
    await platform.fileStorage
      .deleteFile(previousPath)
      .catch(error => platform.errorLog.logError('delete bill photo', error));
  }
}

/** A failure keeps the previous photo and leaves no new file. */
export async function importBillPhoto(
  services: AppServices,
  temporaryUri: string,
): Promise<void> {
  const { fileStorage } = services.platform;
  const filePath = await fileStorage.importFile(
    temporaryUri,
    `bill-${createUuid()}.jpg`,
  );
  try {
    await saveBillPhotoPath(services, filePath);
  } catch (error) {
    await fileStorage.deleteFile(filePath);
    throw error;
  }
}
