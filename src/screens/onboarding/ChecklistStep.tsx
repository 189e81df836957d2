import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ChecklistContent } from '../checklist/ChecklistContent';
import { useChecklist } from '../checklist/useChecklist';
import type { StepProps } from './StepProps';

export function ChecklistStep({ header, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation();
  const checklist = useChecklist();
  const title = t('onboarding.checklistTitle');
  useAnnouncement(title);
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant={
            checklist.isLoaded && checklist.fixCount === 0
              ? 'primary'
              : 'secondary'
          }
          label={t('onboarding.finish')}
          onPress={onComplete}
        />
      }
    >
      <ChecklistContent checklist={checklist} incompleteTitle={title} />
    </Screen>
  );
}
