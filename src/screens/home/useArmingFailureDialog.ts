import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../../components/DialogProvider';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../services/ServicesContext';

/** Explains a refused arming, also one from the widget or the schedule, once the app is visible. */
export function useArmingFailureDialog(): void {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { engine } = useServices();
  const showDialog = useShowDialog();
  const isForeground = useIsForeground();
  const { armingFailure } = useRecord('armState');
  useEffect(() => {
    if (armingFailure === null || !isForeground) {
      return;
    }
    const isFixable = armingFailure === 'serviceRefused';
    const fixAction = {
      label: t('common.fix'),
      onPress: () => navigate('Checklist'),
    };
    showDialog({
      icon: 'shield-halved',
      tone: 'danger',
      title: t('home.refusedTitle'),
      message: t(`arming.failures.${armingFailure}`),
      actions: isFixable ? [fixAction] : [],
      dismissLabel: t(isFixable ? 'common.notNow' : 'common.ok'),
    });
    engine.dismissArmingFailure();
  }, [armingFailure, engine, isForeground, navigate, showDialog, t]);
}
