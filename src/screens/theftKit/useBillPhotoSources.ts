import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../../components/DialogProvider';
import type { IconName } from '../../components/Icon';
import { showToast } from '../../components/Toast';
import { useSystemActions } from '../../hooks/useSystemActions';
import { useServices } from '../../services/ServicesContext';
import { importBillPhoto } from './billPhotoStorage';

interface BillPhotoSources {
  isImporting: boolean;
  /** The camera and the gallery. Each replaces the bill photo with its result. */
  sources: { icon: IconName; label: string; onPress(): void }[];
}

export function useBillPhotoSources(): BillPhotoSources {
  const { t } = useTranslation();
  const services = useServices();
  const { mediaPicker, systemSettings, errorLog } = services.platform;
  const { openPage } = useSystemActions();
  const showDialog = useShowDialog();
  const [isImporting, setIsImporting] = useState(false);

  async function captureImage(): Promise<string | null> {
    if ((await systemSettings.requestPermission('camera')) === 'granted') {
      return mediaPicker.captureImage();
    }
    showDialog({
      icon: 'camera',
      tone: 'warning',
      title: t('theftKit.bill.cameraDenied.title'),
      message: t('theftKit.bill.cameraDenied.message'),
      actions: [
        {
          label: t('checklist.openSettings'),
          onPress: () => openPage('appInfo'),
        },
      ],
      dismissLabel: t('common.notNow'),
    });
    return null;
  }

  async function importImage(
    getImageUri: () => Promise<string | null>,
  ): Promise<void> {
    setIsImporting(true);
    try {
      const temporaryUri = await getImageUri();
      if (temporaryUri !== null) {
        await importBillPhoto(services, temporaryUri);
      }
    } catch (error) {
      errorLog.logError('import bill photo', error);
      showToast(t('theftKit.bill.addFailed'), 'danger');
    } finally {
      setIsImporting(false);
    }
  }

  return {
    isImporting,
    sources: [
      {
        icon: 'camera',
        label: t('theftKit.bill.capture'),
        onPress: () => importImage(captureImage),
      },
      {
        icon: 'image',
        label: t('theftKit.bill.pick'),
        onPress: () => importImage(() => mediaPicker.pickImage()),
      },
    ],
  };
}
