import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowDialog } from '../components/DialogProvider';

/**
 * Asks before a navigation action removes a screen with unsaved changes. It cannot
 * delay an alarm screen, which unmounts the navigator without dispatching an action.
 */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    showDialog({
      icon: 'pen',
      tone: 'warning',
      title: t('discard.title'),
      message: t('discard.message'),
      actions: [
        {
          label: t('discard.confirm'),
          variant: 'danger',
          onPress: () => {
            onDiscard?.();
            navigation.dispatch(data.action);
          },
        },
      ],
      dismissLabel: t('discard.keepEditing'),
    }),
  );
}
