import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { PaletteContext } from '../../theme/PaletteContext';
import { darkPalette } from '../../theme/palettes';
import { useWindowClass } from '../../theme/useWindowClass';
import { ProFeatureList } from './ProFeatureList';
import { PurchaseOffer } from './PurchaseOffer';
import { usePurchaseActions } from './usePurchaseActions';

export function ProScreen({ navigation }: ScreenProps<'Pro'>): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const { pro, isPending } = useRecord('entitlement');
  const { runningAction, runAction } = usePurchaseActions();
  useAnnouncement(t(isPending ? 'pro.pendingTitle' : 'pro.title'));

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
        {/* The light palette's gold is a text color, too dark for an illustration. */}
        <PaletteContext value={darkPalette}>
          <ProgressRing size={isShort ? 72 : 112} progress={1} tone="pro">
            <Icon name="crown" size={isShort ? 22 : 40} color="proText" />
          </ProgressRing>
        </PaletteContext>
        <AppText
          role="heading"
          variant="headline"
          fontLanguage="en"
          style={!isShort && styles.title}
          isCentered
        >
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
  title: { marginTop: spacing.sm },
});
