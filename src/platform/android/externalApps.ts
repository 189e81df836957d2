import type { Linking } from 'react-native';
import type Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import type { ExternalApps } from '../externalApps';
import type { FileSystemLibrary } from './fileStorage';

/** The share library's FileProvider serves only the cache directory. */
async function copyToCache(
  fileSystem: FileSystemLibrary,
  filePaths: string[],
): Promise<string[]> {
  const directory = `${fileSystem.CachesDirectoryPath}/share`;
  // The receiving app reads after the sheet closes, so a copy lasts until the next share.
  if (await fileSystem.exists(directory)) {
    await fileSystem.unlink(directory);
  }
  await fileSystem.mkdir(directory);
  return Promise.all(
    filePaths.map(async filePath => {
      const copyPath = `${directory}/${filePath.split('/').pop()}`;
      await fileSystem.copyFile(filePath, copyPath);
      return `file://${copyPath}`;
    }),
  );
}

/** `urls` selects ACTION_SEND_MULTIPLE, which fewer apps accept, and must not be empty. */
function getAttachmentOptions(uris: string[]): ShareOptions {
  return uris.length > 1 ? { urls: uris } : { url: uris[0] };
}

export function createAndroidExternalApps(
  loadShare: () => Pick<typeof Share, 'open'>,
  loadFileSystem: () => FileSystemLibrary,
  linking: Pick<typeof Linking, 'openURL'>,
): ExternalApps {
  return {
    async shareContent({ subject, text, imagePaths }) {
      const imageUris = await copyToCache(loadFileSystem(), imagePaths);
      const { success } = await loadShare().open({
        title: subject,
        subject,
        message: text,
        failOnCancel: false,
        ...getAttachmentOptions(imageUris),
      });
      return success;
    },

    openUrl: url => linking.openURL(url),
  };
}
