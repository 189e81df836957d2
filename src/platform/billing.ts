import type { Unsubscribe } from './system';

export interface PurchaseResult {
  /** True only for a completed purchase. */
  pro: boolean;
  /** Null when no purchase exists, as after a canceled `buy`. */
  purchaseToken: string | null;
  isPending: boolean;
  isAcknowledged: boolean;
}

export interface ProductResult extends PurchaseResult {
  /** The price as Play formats it for the owner's account. */
  price: string;
}

/** The one-time Pro product. A call rejects when Play fails, and may never settle. */
export interface Billing {
  getProduct(): Promise<ProductResult>;
  buy(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** Reports a purchase that changes outside `buy`, such as a pending payment that completes. */
  subscribeToPurchases(listener: (result: PurchaseResult) => void): Unsubscribe;
}
