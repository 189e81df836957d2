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

/** The share library's FileProvider serves only the cache directory. */
function getShareDirectory(fileSystem: FileSystemLibrary): string {
  return `${fileSystem.CachesDirectoryPath}/share`;
}

function getShareCopyPath(
  fileSystem: FileSystemLibrary,
  filePath: string,
): string {
  return `${getShareDirectory(fileSystem)}/${filePath.split('/').pop()}`;
}

async function deletePath(
  fileSystem: FileSystemLibrary,
  path: string,
): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}

/**
 * Resolves with the URIs of the copies. The receiving app reads after the sheet closes,
 * so a copy lasts until the next share or the deletion of its original.
 */
export async function createShareCopies(
  fileSystem: FileSystemLibrary,
  filePaths: string[],
): Promise<string[]> {
  const directory = getShareDirectory(fileSystem);
  await deletePath(fileSystem, directory);
  await fileSystem.mkdir(directory);
  return Promise.all(
    filePaths.map(async filePath => {
      const copyPath = getShareCopyPath(fileSystem, filePath);
      await fileSystem.copyFile(filePath, copyPath);
      return `file://${copyPath}`;
    }),
  );
}

export function createAndroidFileStorage(
  loadFileSystem: () => FileSystemLibrary,
  nativeModule: Pick<Spec, 'getNoBackupDirectory'>,
): FileStorage {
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
        await Promise.allSettled(
          [temporaryUri, filePath].map(path => deletePath(fileSystem, path)),
        );
        throw error;
      }
    },
    async deleteFile(filePath) {
      const fileSystem = loadFileSystem();
      await Promise.all([
        deletePath(fileSystem, filePath),
        deletePath(fileSystem, getShareCopyPath(fileSystem, filePath)),
      ]);
    },
    hasFile: filePath => loadFileSystem().exists(filePath),
    getImageUri: filePath => `file://${filePath}`,
  };
}
