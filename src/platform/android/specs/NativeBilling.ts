import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativePurchase = {
  productIds: string[];
  purchaseToken: string;
  state: 'purchased' | 'pending' | 'unspecified';
  isAcknowledged: boolean;
};

export type NativePurchaseUpdate = {
  /** A `BillingClient.BillingResponseCode` value. */
  responseCode: number;
  purchases: NativePurchase[];
};

export interface Spec extends TurboModule {
  /** Resolves with the formatted price of a one-time product. */
  queryPrice(productId: string): Promise<string>;
  queryPurchases(): Promise<NativePurchase[]>;
  /** Resolves with the response code of the launch. `onPurchaseUpdate` emits the outcome. */
  launchPurchaseFlow(productId: string): Promise<number>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<NativePurchaseUpdate>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StayPutBilling');
