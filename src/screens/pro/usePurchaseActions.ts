import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

type PurchaseAction = 'buy' | 'restore';

interface PurchaseActions {
  runningAction: PurchaseAction | null;
  runAction(action: PurchaseAction): Promise<void>;
}

const FAILURE_MESSAGE_KEYS = {
  buy: 'pro.purchaseFailed',
  restore: 'pro.playUnreachable',
} as const;

export function usePurchaseActions(): PurchaseActions {
  const { t } = useTranslation();
  const { platform, purchases, stores } = useServices();
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(
    null,
  );

  async function restorePurchase(): Promise<void> {
    await purchases.restorePurchase();
    const { pro, isPending } = stores.entitlement.getState();
    if (pro) {
      showToast(t('pro.restored'), 'accent');
    } else {
      showToast(
        t(isPending ? 'pro.pendingTitle' : 'pro.noPurchase'),
        'warning',
      );
    }
  }

  async function runAction(action: PurchaseAction): Promise<void> {
    setRunningAction(action);
    try {
      await (action === 'buy' ? purchases.buyPro() : restorePurchase());
    } catch (error) {
      platform.errorLog.logError(`${action} Pro`, error);
      showToast(t(FAILURE_MESSAGE_KEYS[action]), 'danger');
    }
    setRunningAction(null);
  }

  return { runningAction, runAction };
}
