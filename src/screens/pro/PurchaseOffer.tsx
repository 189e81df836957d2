import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NoticeBanner } from '../../components/NoticeBanner';
import { usePrice } from './usePrice';

interface PurchaseOfferProps {
  isBuying: boolean;
  isDisabled: boolean;
  onBuy(): void;
}

/** The Buy button. It asks Play for the price when it mounts. */
export function PurchaseOffer({
  isBuying,
  isDisabled,
  onBuy,
}: PurchaseOfferProps): ReactElement {
  const { t } = useTranslation();
  const { priceState, reloadPrice } = usePrice();
  switch (priceState.status) {
    case 'loading':
      return <Button label={t('pro.loadingPrice')} isLoading onPress={onBuy} />;
    case 'failed':
      return (
        <>
          <NoticeBanner
            title={t('pro.noPriceTitle')}
            message={t('pro.noPriceMessage')}
          />
          <Button
            label={t('common.tryAgain')}
            icon="rotate-right"
            onPress={reloadPrice}
          />
        </>
      );
    case 'loaded':
      return (
        <Button
          label={t('pro.buy', { price: priceState.price })}
          isLoading={isBuying}
          isDisabled={isDisabled}
          onPress={onBuy}
        />
      );
  }
}
