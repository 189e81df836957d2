import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ChecklistContent } from './ChecklistContent';
import { useChecklist } from './useChecklist';

export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const checklist = useChecklist();
  return (
    <Screen header={<ScreenHeader title={t('checklist.title')} />}>
      <ChecklistContent checklist={checklist} />
    </Screen>
  );
}
