import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../components/DialogProvider';
import { showToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';

interface DeletionRequest {
  title: string;
  message?: string;
  /** For a deletion that can fail halfway. */
  failureMessage?: string;
  onConfirm(): Promise<void>;
}

/** Returns a function that asks for confirmation, and shows a toast when `onConfirm` rejects. */
export function useConfirmDeletion(): (request: DeletionRequest) => void {
  const { t } = useTranslation();
  const { errorLog } = useServices().platform;
  const showDialog = useShowDialog();

  function reportFailure(error: unknown, message?: string): void {
    errorLog.logError('delete stored data', error);
    showToast(message ?? t('deletion.failed'), 'danger');
  }

  return ({ title, message, failureMessage, onConfirm }) =>
    showDialog({
      icon: 'trash-can',
      tone: 'danger',
      title,
      message: message ?? t('deletion.permanent'),
      actions: [
        {
          label: t('common.delete'),
          variant: 'danger',
          onPress: () =>
            onConfirm().catch(error => reportFailure(error, failureMessage)),
        },
      ],
    });
}
