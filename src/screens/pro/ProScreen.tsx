import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../services/useRecord';
import { spacing } from '../../theme/metrics';
import { useWindowClass } from '../../theme/useWindowClass';
import { ProFeatureList } from './ProFeatureList';
import { PurchaseOffer } from './PurchaseOffer';
import { usePurchaseActions } from './usePurchaseActions';

export function ProScreen({ navigation }: ScreenProps<'Pro'>): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const { pro, isPending } = useRecord('entitlement');
  const { runningAction, runAction } = usePurchaseActions();

  function renderPurchaseState(): ReactElement {
    if (pro) {
      return (
        <Button label={t('common.continue')} onPress={navigation.goBack} />
      );
    }
    if (isPending) {
      return (
        <NoticeBanner
          tone="pro"
          icon="hourglass-half"
          title={t('pro.pendingTitle')}
          message={t('pro.pendingMessage')}
        />
      );
    }
    return (
      <PurchaseOffer
        isBuying={runningAction === 'buy'}
        isDisabled={runningAction === 'restore'}
        onBuy={() => runAction('buy')}
      />
    );
  }

  const restoreButton = (
    <Button
      label={t('pro.restore')}
      variant="secondary"
      isLoading={runningAction === 'restore'}
      isDisabled={runningAction === 'buy'}
      onPress={() => runAction('restore')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          {renderPurchaseState()}
          {!isShort && restoreButton}
        </>
      }
    >
      <View aria-live="polite" style={styles.heading}>
        <Icon name="crown" size={48} color="proText" />
        <AppText role="heading" variant="headline" isCentered>
          {t('pro.title')}
        </AppText>
        <AppText
          variant={pro ? 'label' : 'body'}
          color={pro ? 'accentText' : 'textSecondary'}
          isCentered
        >
          {t(pro ? 'pro.owned' : 'pro.tagline')}
        </AppText>
      </View>
      <ProFeatureList isOwned={pro} />
      {isShort && restoreButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
