import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ChecklistContent } from './ChecklistContent';

export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('checklist.title')} />}>
      <ChecklistContent />
    </Screen>
  );
}
