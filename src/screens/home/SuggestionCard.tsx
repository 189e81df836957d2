import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../services/ServicesContext';
import { DismissibleNotice } from './DismissibleNotice';

/** After the first arming, suggests the owner contact until it is saved, and then the theft kit. */
export function SuggestionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { armingSummary } = useServices().stores;
  const { hasCompletedArming, isSuggestionDismissed } =
    useRecord('armingSummary');
  const hasContact = useRecord('ownerContact').phone !== '';
  const { imei1, imei2 } = useRecord('theftKit');
  const hasImei = imei1 !== null || imei2 !== null;
  if (!hasCompletedArming || isSuggestionDismissed || (hasContact && hasImei)) {
    return null;
  }
  const routeName = hasContact ? 'TheftKit' : 'OwnerContact';
  return (
    <DismissibleNotice
      icon={hasContact ? 'toolbox' : 'address-card'}
      title={t(`home.suggestions.${routeName}.title`)}
      message={t(`home.suggestions.${routeName}.message`)}
      onPress={() => navigate(routeName)}
      onDismiss={() =>
        armingSummary.saveWithRetry({ isSuggestionDismissed: true })
      }
    />
  );
}
