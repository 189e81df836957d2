import type { FileStorage } from '../../FileStorage';
import type { Spec } from '../specs/NativeEnvironment';
import type { FileSystemLibrary } from './FileSystemLibrary';

export function createAndroidFileStorage(
  loadFileSystem: () => FileSystemLibrary,
  environment: Pick<Spec, 'getNoBackupDirectory'>,
): FileStorage {
  async function deleteFile(filePath: string): Promise<void> {
    const fileSystem = loadFileSystem();
    if (await fileSystem.exists(filePath)) {
      await fileSystem.unlink(filePath);
    }
  }

  return {
    async importFile(temporaryUri, fileName) {
      const fileSystem = loadFileSystem();
      const directory = `${environment.getNoBackupDirectory()}/media`;
      const filePath = `${directory}/${fileName}`;
      try {
        await fileSystem.mkdir(directory);
        await fileSystem.moveFile(temporaryUri, filePath);
        return filePath;
      } catch (error) {
        // moveFile copies when it cannot rename, and leaves a partial copy on failure.
        await Promise.allSettled([temporaryUri, filePath].map(deleteFile));
        throw error;
      }
    },
    deleteFile,
    hasFile: filePath => loadFileSystem().exists(filePath),
    getImageUri: filePath => `file://${filePath}`,
  };
}
