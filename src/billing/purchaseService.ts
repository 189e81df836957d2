import { runIsolatedAsync } from '../async/runIsolated';
import { createDebouncer, startPeriodicTask } from '../async/timers';
import type { PurchaseResult } from '../platform/billing';
import type { PlatformServices } from '../platform/PlatformServices';
import type { CancelTimer } from '../platform/time';
import type { Stores } from '../store/createStores';
import type { Entitlement } from '../store/schemas/entitlement';

export const BILLING_TIMEOUT_MS = 15_000;
export const ACKNOWLEDGEMENT_RETRY_INTERVAL_MS = 5 * 60_000;

/**
 * Synchronizes `stores.entitlement` with Google Play. A request rejects when Play fails
 * or times out; a result that arrives after the timeout still reaches the entitlement.
 * Nothing removes Pro, because Play lists only the purchases of the current Google account.
 */
export interface PurchaseService {
  /** Follows an unfinished purchase until it is acknowledged. Called once per process. */
  startService(): void;
  /** Resolves with the localized price. */
  loadPrice(): Promise<string>;
  /** Also resolves when the owner cancels or the payment is pending. */
  buyPro(): Promise<void>;
  restorePurchase(): Promise<void>;
}

/**
 * Settles as `request` does, or rejects after `BILLING_TIMEOUT_MS` in the foreground.
 * Play's purchase sheet pauses the activity, so the time spent paying does not count.
 */
function applyBillingTimeout<Result>(
  request: Promise<Result>,
  { appVisibility, clock }: Pick<PlatformServices, 'appVisibility' | 'clock'>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const debouncer = createDebouncer(clock, BILLING_TIMEOUT_MS, () => {
      cancelTimeout();
      reject(new Error(`Play did not respond within ${BILLING_TIMEOUT_MS} ms`));
    });
    const unsubscribe = appVisibility.subscribe(debouncer.setCondition);
    function cancelTimeout(): void {
      unsubscribe();
      debouncer.setCondition(false);
    }
    debouncer.setCondition(appVisibility.isForeground());
    request.finally(cancelTimeout).then(resolve, reject);
  });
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

  function applyResult({
    pro,
    purchaseToken,
    isPending,
    isAcknowledged,
  }: PurchaseResult): void {
    if (getEntitlement().pro && !pro) {
      return;
    }
    updateEntitlement({
      pro,
      purchaseToken,
      isPending,
      isAcknowledged,
      isPurchaseStarted: false,
      verifiedAt: clock.getWallTimeMs(),
    });
    acknowledgePurchase();
  }

  async function runQuery<Result extends PurchaseResult>(
    query: () => Promise<Result>,
  ): Promise<Result> {
    const entitlementAtQuery = getEntitlement();
    const result = await query();
    // A slow query that finds no purchase must not undo one that began after it was sent.
    if (
      result.purchaseToken !== null ||
      getEntitlement() === entitlementAtQuery
    ) {
      applyResult(result);
    }
    return result;
  }

  async function queryProduct(): Promise<string> {
    return (await runQuery(() => billing.getProduct())).price;
  }

  async function runPurchaseFlow(): Promise<void> {
    updateEntitlement({ isPurchaseStarted: true });
    try {
      applyResult(await billing.buy());
    } catch (error) {
      // Play can report an error after it has taken the payment.
      await runIsolatedAsync(errorLog, 'check purchase', queryProduct);
      throw error;
    }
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
    async buyPro() {
      try {
        await applyBillingTimeout(runPurchaseFlow(), platform);
      } catch (error) {
        // A query can find the purchase although its flow failed or timed out.
        const { pro, isPending } = getEntitlement();
        if (!pro && !isPending) {
          throw error;
        }
      }
    },
    async restorePurchase() {
      try {
        await applyBillingTimeout(
          runQuery(() => billing.restore()),
          platform,
        );
      } catch (error) {
        if (!getEntitlement().pro) {
          throw error;
        }
      }
    },
  };
}
