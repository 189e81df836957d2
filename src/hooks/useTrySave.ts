import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';

/** Returns a function that runs a storage write, and shows a toast and returns false if it throws. */
export function useTrySave(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const { errorLog } = useServices().platform;
  return write => {
    try {
      write();
      return true;
    } catch (error) {
      errorLog.logError('save changes', error);
      showToast(t('common.saveFailed'), 'danger');
      return false;
    }
  };
}
