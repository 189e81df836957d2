import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ChecklistContent } from '../checklist/ChecklistContent';
import type { StepProps } from './StepProps';

export function ChecklistStep({ header, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation();
  const title = t('onboarding.checklistTitle');
  useAnnouncement(title);
  return (
    <Screen
      header={header}
      footer={<Button label={t('onboarding.finish')} onPress={onComplete} />}
    >
      <Headline title={title} isCentered={false} />
      <ChecklistContent />
    </Screen>
  );
}
