import { useTranslation } from 'react-i18next';
import { fixRequirement } from '../checklist/fixRequirement';
import { showToast } from '../components/Toast';
import type { SystemPage, SystemRequirement } from '../platform/system';
import { useServices } from '../services/ServicesContext';

/** Each action shows a toast instead of rejecting. */
interface SystemActions {
  fixRequirement(requirement: SystemRequirement): Promise<void>;
  openPage(page: SystemPage): Promise<void>;
}

export function useSystemActions(): SystemActions {
  const { t } = useTranslation();
  const { systemSettings, errorLog } = useServices().platform;

  function reportFailure(error: unknown): void {
    errorLog.logError('open system settings', error);
    showToast(t('checklist.openFailed'), 'danger');
  }

  return {
    fixRequirement: requirement =>
      fixRequirement(systemSettings, requirement).catch(reportFailure),
    openPage: page => systemSettings.openPage(page).catch(reportFailure),
  };
}
