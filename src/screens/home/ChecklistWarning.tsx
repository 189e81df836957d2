import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checklist } from '../../checklist/checklist';
import { NoticeBanner } from '../../components/NoticeBanner';

interface ChecklistWarningProps {
  checklist: Checklist;
}

export function ChecklistWarning({
  checklist: { fixCount, isSirenMuted },
}: ChecklistWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (fixCount === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={isSirenMuted ? 'bell-slash' : undefined}
      title={t('checklist.fixCount', { count: fixCount })}
      message={t(
        isSirenMuted ? 'home.risks.sirenMuted' : 'home.risks.incomplete',
      )}
      onPress={() => navigate('Checklist')}
    />
  );
}
