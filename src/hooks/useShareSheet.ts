import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import type { SharedContent } from '../platform/externalApps';
import { useServices } from '../services/ServicesContext';

interface ShareSheet {
  isSharing: boolean;
  /** Leaves out missing images. Resolves false when the sheet is dismissed or fails. */
  shareContent(content: SharedContent): Promise<boolean>;
}

export function useShareSheet(): ShareSheet {
  const { t } = useTranslation();
  const { externalApps, fileStorage, errorLog } = useServices().platform;
  const [isSharing, setIsSharing] = useState(false);

  async function shareContent(content: SharedContent): Promise<boolean> {
    setIsSharing(true);
    try {
      const fileExists = await Promise.all(
        content.imagePaths.map(imagePath => fileStorage.hasFile(imagePath)),
      );
      const isShared = await externalApps.shareContent({
        ...content,
        imagePaths: content.imagePaths.filter((_, index) => fileExists[index]),
      });
      if (isShared && fileExists.includes(false)) {
        showToast(t('sharing.photoLeftOut'), 'warning');
      }
      return isShared;
    } catch (error) {
      errorLog.logError('share content', error);
      showToast(t('sharing.failed'), 'danger');
      return false;
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, shareContent };
}
