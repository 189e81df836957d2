import type { Linking } from 'react-native';
import type Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import type { ExternalApps } from '../externalApps';
import { createShareCopies, type FileSystemLibrary } from './fileStorage';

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
      const imageUris = await createShareCopies(loadFileSystem(), imagePaths);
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
