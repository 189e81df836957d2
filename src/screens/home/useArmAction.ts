import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { getLockoutRemainingMs } from '../../alarm/pin/lockout';
import { useShowDialog } from '../../components/DialogProvider';
import { useServices } from '../../services/ServicesContext';

/** Returns the Arm action, which asks for confirmation before an arming with a problem or a locked keypad. */
export function useArmAction(): () => Promise<void> {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { engine, platform, stores } = useServices();
  const showDialog = useShowDialog();

  return async () => {
    const problems = await engine.findArmingProblems();
    const lockoutMs = getLockoutRemainingMs(
      stores.pinAttempts.getState(),
      platform.clock,
    );
    const risks: string[] = problems.map(problem => t(`home.risks.${problem}`));
    if (lockoutMs > 0) {
      risks.push(
        t('home.risks.lockout', {
          count: Math.ceil(lockoutMs / millisecondsInMinute),
        }),
      );
    }
    if (risks.length === 0) {
      engine.requestArming();
      return;
    }
    const isFixable = problems.some(problem => problem !== 'storageFailing');
    showDialog({
      icon: 'triangle-exclamation',
      tone: 'warning',
      title: t('home.confirmTitle'),
      message: risks.join('\n\n'),
      actions: [
        ...(isFixable
          ? [{ label: t('common.fix'), onPress: () => navigate('Checklist') }]
          : []),
        {
          label: t('home.armAnyway'),
          variant: 'secondary',
          onPress: engine.requestArming,
        },
      ],
    });
  };
}
