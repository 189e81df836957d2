import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

type PriceState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'loaded'; price: string };

interface Price {
  priceState: PriceState;
  reloadPrice(): void;
}

export function usePrice(): Price {
  const { t } = useTranslation();
  const { platform, purchases } = useServices();
  const [priceState, setPriceState] = useState<PriceState>({
    status: 'loading',
  });
  const isLoading = priceState.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    let isCanceled = false;
    purchases.loadPrice().then(
      price => setPriceState({ status: 'loaded', price }),
      error => {
        platform.errorLog.logError('load price', error);
        if (!isCanceled) {
          setPriceState({ status: 'failed' });
          showToast(t('pro.playUnreachable'), 'danger');
        }
      },
    );
    return () => {
      isCanceled = true;
    };
  }, [isLoading, platform, purchases, t]);

  return {
    priceState,
    reloadPrice: () => setPriceState({ status: 'loading' }),
  };
}
