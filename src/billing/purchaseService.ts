import { runIsolatedAsync } from '../async/runIsolated';
import { startPeriodicTask } from '../async/timers';
import type { PurchaseResult } from '../platform/billing';
import type { PlatformServices } from '../platform/PlatformServices';
import type { CancelTimer } from '../platform/time';
import type { Stores } from '../store/createStores';
import type { Entitlement } from '../store/schemas/entitlement';
import { applyBillingTimeout } from './billingTimeout';

export const ACKNOWLEDGEMENT_RETRY_INTERVAL_MS = 5 * 60_000;

/**
 * Synchronizes `stores.entitlement` with Google Play. A request rejects when Play fails
 * or times out; a result that arrives after the timeout still reaches the entitlement.
 */
export interface PurchaseService {
  /** Follows an unfinished purchase until it is acknowledged. Called once per process. */
  startService(): void;
  /** Resolves with the localized price. */
  loadPrice(): Promise<string>;
  /** Also resolves when the owner cancels or the payment is pending. */
  buyPro(): Promise<void>;
  /** The only request that can remove Pro. */
  restorePurchase(): Promise<PurchaseResult>;
}

export function createPurchaseService(
  platform: PlatformServices,
  stores: Stores,
): PurchaseService {
  const { appVisibility, billing, clock, errorLog } = platform;
  const getEntitlement = stores.entitlement.getState;
  let cancelAcknowledgement: CancelTimer | undefined;

  function updateEntitlement(changes: Partial<Entitlement>): void {
    stores.entitlement.saveWithRetry(changes);
  }

  /** Play refunds a purchase that is not acknowledged within three days. */
  function acknowledgePurchase(): void {
    cancelAcknowledgement?.();
    const { pro, purchaseToken, isAcknowledged } = getEntitlement();
    if (!pro || purchaseToken === null || isAcknowledged) {
      return;
    }
    cancelAcknowledgement = startPeriodicTask(
      platform,
      'acknowledge purchase',
      ACKNOWLEDGEMENT_RETRY_INTERVAL_MS,
      async () => {
        await billing.acknowledgePurchase(purchaseToken);
        if (getEntitlement().purchaseToken === purchaseToken) {
          cancelAcknowledgement?.();
          updateEntitlement({ isAcknowledged: true });
        }
      },
    );
  }

  function replaceEntitlement(result: PurchaseResult): void {
    updateEntitlement({
      ...result,
      isPurchaseStarted: false,
      verifiedAt: clock.getWallTimeMs(),
    });
    acknowledgePurchase();
  }

  /** Ignores a `result` that would remove Pro. */
  function applyResult(result: PurchaseResult): void {
    if (result.pro || !getEntitlement().pro) {
      replaceEntitlement(result);
    }
  }

  /** A slow query that finds no purchase must not undo one that began after it was sent. */
  function isOutdated(
    result: PurchaseResult,
    entitlementAtQuery: Entitlement,
  ): boolean {
    return (
      result.purchaseToken === null && getEntitlement() !== entitlementAtQuery
    );
  }

  async function queryProduct(): Promise<string> {
    const entitlementAtQuery = getEntitlement();
    const { price, ...result } = await billing.getProduct();
    if (!isOutdated(result, entitlementAtQuery)) {
      applyResult(result);
    }
    return price;
  }

  async function runPurchaseFlow(): Promise<void> {
    updateEntitlement({ isPurchaseStarted: true });
    applyResult(await billing.buy());
  }

  async function runRestore(): Promise<PurchaseResult> {
    const entitlementAtQuery = getEntitlement();
    const result = await billing.restore();
    if (result.purchaseToken !== null) {
      applyResult(result);
    } else if (!isOutdated(result, entitlementAtQuery)) {
      replaceEntitlement(result);
    }
    return result;
  }

  function resumeUnfinishedPurchase(): void {
    const { isPending, isPurchaseStarted } = getEntitlement();
    if (isPending || isPurchaseStarted) {
      runIsolatedAsync(errorLog, 'check purchase', queryProduct);
    }
    acknowledgePurchase();
  }

  return {
    startService() {
      billing.subscribeToPurchases(applyResult);
      appVisibility.subscribe(isForeground => {
        if (isForeground) {
          resumeUnfinishedPurchase();
        }
      });
      resumeUnfinishedPurchase();
    },
    loadPrice: () => applyBillingTimeout(queryProduct(), platform),
    buyPro: () => applyBillingTimeout(runPurchaseFlow(), platform),
    restorePurchase: () => applyBillingTimeout(runRestore(), platform),
  };
}
