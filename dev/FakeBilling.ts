import type {
  Billing,
  ProductResult,
  PurchaseResult,
} from '../src/platform/billing';
import type { Unsubscribe } from '../src/platform/system';
import { ListenerSet } from './fakes/ListenerSet';

/** `fail` and `hang` apply to every call, the others to `buy` only. */
export type BillingBehavior =
  'succeed' | 'cancel' | 'pending' | 'failAfterPayment' | 'fail' | 'hang';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

const NO_PURCHASE: PurchaseResult = {
  pro: false,
  purchaseToken: null,
  isPending: false,
  isAcknowledged: false,
};
const PENDING_PURCHASE: PurchaseResult = {
  ...NO_PURCHASE,
  purchaseToken: FAKE_PURCHASE_TOKEN,
  isPending: true,
};
const COMPLETED_PURCHASE: PurchaseResult = {
  ...NO_PURCHASE,
  purchaseToken: FAKE_PURCHASE_TOKEN,
  pro: true,
};

export class FakeBilling implements Billing {
  behavior: BillingBehavior = 'succeed';
  failsAcknowledgement = false;
  price = '₹199.00';
  /** Play's record for the owner's account. */
  purchase = NO_PURCHASE;
  readonly calls: (keyof Billing)[] = [];
  readonly listeners = new ListenerSet<PurchaseResult>();
  private hungCalls: (() => void)[] = [];

  async getProduct(): Promise<ProductResult> {
    await this.connectToPlay('getProduct');
    return { ...this.purchase, price: this.price };
  }

  async buy(): Promise<PurchaseResult> {
    await this.connectToPlay('buy');
    if (this.purchase.purchaseToken === null && this.behavior !== 'cancel') {
      this.purchase =
        this.behavior === 'pending' ? PENDING_PURCHASE : COMPLETED_PURCHASE;
    }
    if (this.behavior === 'failAfterPayment') {
      throw new Error('buy failed: SERVICE_DISCONNECTED');
    }
    return this.purchase;
  }

  async restore(): Promise<PurchaseResult> {
    await this.connectToPlay('restore');
    return this.purchase;
  }

  async acknowledgePurchase(purchaseToken: string): Promise<void> {
    await this.connectToPlay('acknowledgePurchase');
    const isOwned =
      this.purchase.pro && this.purchase.purchaseToken === purchaseToken;
    if (this.failsAcknowledgement || !isOwned) {
      throw new Error(`Cannot acknowledge purchaseToken ${purchaseToken}`);
    }
    this.purchase = { ...this.purchase, isAcknowledged: true };
  }

  subscribeToPurchases(
    listener: (result: PurchaseResult) => void,
  ): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  /** Gives the account a purchase from an earlier installation. */
  addEarlierPurchase(): void {
    this.purchase = { ...COMPLETED_PURCHASE, isAcknowledged: true };
  }

  completePendingPurchase(): void {
    if (this.purchase.isPending) {
      this.purchase = COMPLETED_PURCHASE;
      this.listeners.emitValue(this.purchase);
    }
  }

  /** Play sends no event for a refund; only the next query reveals it. */
  refundPurchase(): void {
    this.purchase = NO_PURCHASE;
  }

  /** Sets `behavior` and lets every hung call finish with it. */
  finishHungCalls(
    behavior: Exclude<BillingBehavior, 'hang'> = 'succeed',
  ): void {
    this.behavior = behavior;
    this.hungCalls.splice(0).forEach(resumeCall => resumeCall());
  }

  releaseProcessResources(): void {
    this.listeners.removeAllListeners();
  }

  private async connectToPlay(methodName: keyof Billing): Promise<void> {
    this.calls.push(methodName);
    if (this.behavior === 'hang') {
      await new Promise<void>(resolve => this.hungCalls.push(resolve));
    }
    if (this.behavior === 'fail') {
      throw new Error(`${methodName} failed: SERVICE_UNAVAILABLE`);
    }
  }
}
