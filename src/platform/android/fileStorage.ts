import type * as FileSystem from 'react-native-fs';
import type { FileStorage } from '../storage';
import type { Spec } from './specs/NativeDeviceInfo';

/** The part of react-native-fs that the app uses. Each path may also be a `file://` URI. */
export type FileSystemLibrary = Pick<
  typeof FileSystem,
  | 'CachesDirectoryPath'
  | 'copyFile'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'unlink'
>;

export function createAndroidFileStorage(
  loadFileSystem: () => FileSystemLibrary,
  nativeModule: Pick<Spec, 'getNoBackupDirectory'>,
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
      const directory = `${nativeModule.getNoBackupDirectory()}/media`;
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
