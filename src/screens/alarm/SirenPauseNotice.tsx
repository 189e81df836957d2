import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useRecord } from '../../hooks/useRecord';

export function SirenPauseNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { callPauseStartMs } = useRecord('armState');
  return callPauseStartMs === null ? null : (
    <NoticeBanner icon="bell-slash" message={t('alarm.sirenPaused')} />
  );
}
