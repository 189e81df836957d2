import type { Billing, PurchaseResult } from '../billing';
import type {
  NativePurchase,
  NativePurchaseUpdate,
  Spec,
} from './specs/NativeBilling';

/** The one-time product's ID in Play Console. */
export const PRO_PRODUCT_ID = 'stayput_pro';

/** Values of `BillingClient.BillingResponseCode`. */
export const RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };

/** A completed purchase takes precedence over a pending one. */
function getPurchaseResult(purchases: NativePurchase[]): PurchaseResult {
  const proPurchases = purchases.filter(({ productIds }) =>
    productIds.includes(PRO_PRODUCT_ID),
  );
  const purchase =
    proPurchases.find(({ state }) => state === 'purchased') ??
    proPurchases.find(({ state }) => state === 'pending');
  return {
    pro: purchase?.state === 'purchased',
    purchaseToken: purchase?.purchaseToken ?? null,
    isPending: purchase?.state === 'pending',
    isAcknowledged: purchase?.isAcknowledged ?? false,
  };
}

export function createAndroidBilling(nativeModule: Spec): Billing {
  const listeners = new Set<(result: PurchaseResult) => void>();
  let resolveActiveFlow: ((update: NativePurchaseUpdate) => void) | null = null;

  // Play reports the outcome of a purchase flow and later changes through one event.
  nativeModule.onPurchaseUpdate(update => {
    if (resolveActiveFlow) {
      resolveActiveFlow(update);
      resolveActiveFlow = null;
      return;
    }
    const result = getPurchaseResult(update.purchases);
    if (result.purchaseToken !== null) {
      listeners.forEach(listener => listener(result));
    }
  });

  async function runPurchaseFlow(): Promise<NativePurchaseUpdate> {
    const outcome = new Promise<NativePurchaseUpdate>(resolve => {
      resolveActiveFlow = resolve;
    });
    try {
      const responseCode =
        await nativeModule.launchPurchaseFlow(PRO_PRODUCT_ID);
      return responseCode === RESPONSE_CODES.ok
        ? await outcome
        : { responseCode, purchases: [] };
    } finally {
      resolveActiveFlow = null;
    }
  }

  async function queryPurchase(): Promise<PurchaseResult> {
    return getPurchaseResult(await nativeModule.queryPurchases());
  }

  return {
    async getProduct() {
      const [price, purchase] = await Promise.all([
        nativeModule.queryPrice(PRO_PRODUCT_ID),
        queryPurchase(),
      ]);
      return { ...purchase, price };
    },
    async buy() {
      const { responseCode, purchases } = await runPurchaseFlow();
      switch (responseCode) {
        case RESPONSE_CODES.ok:
        case RESPONSE_CODES.userCanceled:
          return getPurchaseResult(purchases);
        case RESPONSE_CODES.itemAlreadyOwned:
          // Play also returns this code after a refund, so only a query proves ownership.
          return queryPurchase();
        default:
          throw new Error(
            `The purchase flow failed with responseCode ${responseCode}`,
          );
      }
    },
    restore: queryPurchase,
    acknowledgePurchase: purchaseToken =>
      nativeModule.acknowledgePurchase(purchaseToken),
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
