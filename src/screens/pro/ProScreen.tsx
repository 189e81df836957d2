import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { useWindowClass } from '../../theme/useWindowClass';
import { OfferedFeatures, OwnedFeatures } from './ProFeatures';
import { PurchaseOffer } from './PurchaseOffer';
import { usePurchaseActions } from './usePurchaseActions';

function ProHeading({ subtitle }: { subtitle: string }): ReactElement {
  const { t } = useTranslation();
  const { proText } = usePalette();
  const { isShort } = useWindowClass();
  return (
    <View aria-live="polite" style={!isShort && styles.spaciousHeading}>
      <AppText role="heading" variant="headline" fontLanguage="en" isCentered>
        {`${t('common.appName')} `}
        <Text style={{ color: proText }}>{t('pro.tierName')}</Text>
      </AppText>
      <AppText color="textSecondary" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

export function ProScreen({ navigation }: ScreenProps<'Pro'>): ReactElement {
  const { t } = useTranslation();
  const { pro, isPending } = useRecord('entitlement');
  const { runningAction, runAction } = usePurchaseActions();
  useAnnouncement(t(isPending ? 'pro.pendingTitle' : 'pro.title'));

  // Each state has its own key, so that it starts scrolled to its heading.
  if (pro) {
    return (
      <Screen
        key="owned"
        header={<ScreenHeader />}
        footer={<Button label={t('pro.done')} onPress={navigation.goBack} />}
      >
        <ProHeading subtitle={t('pro.owned')} />
        <OwnedFeatures />
      </Screen>
    );
  }

  return (
    <Screen
      key={isPending ? 'pending' : 'offered'}
      header={<ScreenHeader />}
      footer={
        !isPending && (
          <PurchaseOffer
            isBuying={runningAction === 'buy'}
            isDisabled={runningAction === 'restore'}
            onBuy={() => runAction('buy')}
          />
        )
      }
    >
      <ProHeading subtitle={t('pro.tagline')} />
      {isPending && (
        <NoticeBanner
          icon="hourglass-half"
          title={t('pro.pendingTitle')}
          message={t('pro.pendingMessage')}
        />
      )}
      <OfferedFeatures />
      <Button
        label={t('pro.restore')}
        variant="text"
        isCompact
        isLoading={runningAction === 'restore'}
        isDisabled={runningAction === 'buy'}
        onPress={() => runAction('restore')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaciousHeading: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});
