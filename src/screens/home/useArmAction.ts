import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../../components/DialogProvider';
import { useServices } from '../../services/ServicesContext';
import type { ChecklistState } from '../checklist/useChecklist';

/** Returns the Arm action, which needs confirmation if the siren or the PIN screen is blocked. */
export function useArmAction({
  refreshChecklist,
}: ChecklistState): () => Promise<void> {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { engine } = useServices();
  const showDialog = useShowDialog();
  return async () => {
    const checklist = await refreshChecklist();
    const risks = [
      checklist?.isSirenMuted && t('home.risks.sirenMuted'),
      checklist?.isPinScreenBlocked && t('home.risks.pinScreenBlocked'),
    ].filter(Boolean);
    if (risks.length === 0) {
      engine.requestArming();
      return;
    }
    showDialog({
      icon: 'triangle-exclamation',
      tone: 'warning',
      title: t('home.confirmTitle'),
      message: risks.join('\n\n'),
      actions: [
        { label: t('common.fix'), onPress: () => navigate('Checklist') },
        {
          label: t('home.armAnyway'),
          variant: 'secondary',
          onPress: engine.requestArming,
        },
      ],
    });
  };
}
