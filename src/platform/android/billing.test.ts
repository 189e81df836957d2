import { ListenerSet } from '../../../dev/fakes/ListenerSet';
import {
  createAndroidBilling,
  PRO_PRODUCT_ID,
  RESPONSE_CODES,
} from './billing';
import type {
  NativePurchase,
  NativePurchaseUpdate,
  Spec,
} from './specs/NativeBilling';

const BILLING_UNAVAILABLE_CODE = 3;
const COMPLETED_PURCHASE: NativePurchase = {
  productIds: [PRO_PRODUCT_ID],
  purchaseToken: 'token',
  state: 'purchased',
  isAcknowledged: false,
};
const PENDING_PURCHASE: NativePurchase = {
  ...COMPLETED_PURCHASE,
  state: 'pending',
};

function createFixture(ownedPurchases: NativePurchase[] = []) {
  const updates = new ListenerSet<NativePurchaseUpdate>();
  const nativeModule = {
    queryPrice: async () => '₹199.00',
    queryPurchases: async () => ownedPurchases,
    launchPurchaseFlow: jest.fn(async () => RESPONSE_CODES.ok),
    onPurchaseUpdate: (listener: (update: NativePurchaseUpdate) => void) =>
      updates.addListener(listener),
  };
  const billing = createAndroidBilling(nativeModule as unknown as Spec);
  const purchaseListener = jest.fn();
  billing.subscribeToPurchases(purchaseListener);
  const emitUpdate = (responseCode: number, purchases: NativePurchase[] = []) =>
    updates.emitValue({ responseCode, purchases });
  return { billing, nativeModule, emitUpdate, purchaseListener };
}

it('getProduct returns the price with the ownership', async () => {
  const { billing } = createFixture([COMPLETED_PURCHASE]);
  expect(await billing.getProduct()).toMatchObject({
    price: '₹199.00',
    pro: true,
  });
});

describe('buy', () => {
  it('grants Pro for a completed purchase', async () => {
    const { billing, emitUpdate } = createFixture();
    const result = billing.buy();
    emitUpdate(RESPONSE_CODES.ok, [COMPLETED_PURCHASE]);
    expect(await result).toEqual({
      pro: true,
      purchaseToken: 'token',
      isPending: false,
      isAcknowledged: false,
    });
  });

  it('grants nothing for a pending purchase', async () => {
    const { billing, emitUpdate } = createFixture();
    const result = billing.buy();
    emitUpdate(RESPONSE_CODES.ok, [PENDING_PURCHASE]);
    expect(await result).toMatchObject({ pro: false, isPending: true });
  });

  it('resolves with no purchase when the owner cancels', async () => {
    const { billing, emitUpdate } = createFixture();
    const result = billing.buy();
    emitUpdate(RESPONSE_CODES.userCanceled);
    expect(await result).toMatchObject({ pro: false, purchaseToken: null });
  });

  it.each([
    { ownedPurchases: [COMPLETED_PURCHASE], pro: true },
    { ownedPurchases: [], pro: false },
  ])(
    'takes pro=$pro from a query after itemAlreadyOwned',
    async ({ ownedPurchases, pro }) => {
      const { billing, nativeModule } = createFixture(ownedPurchases);
      nativeModule.launchPurchaseFlow.mockResolvedValue(
        RESPONSE_CODES.itemAlreadyOwned,
      );
      expect(await billing.buy()).toMatchObject({ pro });
    },
  );

  it('rejects when the purchase flow fails', async () => {
    const { billing, emitUpdate } = createFixture();
    const result = billing.buy();
    emitUpdate(BILLING_UNAVAILABLE_CODE);
    await expect(result).rejects.toThrow('responseCode 3');
  });
});

describe('restore', () => {
  it('prefers a completed purchase to a pending one', async () => {
    const { billing } = createFixture([PENDING_PURCHASE, COMPLETED_PURCHASE]);
    expect(await billing.restore()).toMatchObject({
      pro: true,
      isPending: false,
    });
  });

  it('ignores a purchase of another product', async () => {
    const { billing } = createFixture([
      { ...COMPLETED_PURCHASE, productIds: ['other'] },
    ]);
    expect(await billing.restore()).toMatchObject({ pro: false });
  });
});

describe('subscribeToPurchases', () => {
  it('reports a purchase that completes outside buy', () => {
    const { emitUpdate, purchaseListener } = createFixture();
    emitUpdate(RESPONSE_CODES.ok, [COMPLETED_PURCHASE]);
    expect(purchaseListener).toHaveBeenCalledWith(
      expect.objectContaining({ pro: true }),
    );
  });

  it('reports a purchase that completes after a failed launch', async () => {
    const { billing, nativeModule, emitUpdate, purchaseListener } =
      createFixture();
    nativeModule.launchPurchaseFlow.mockRejectedValue(
      new Error('disconnected'),
    );
    await Promise.allSettled([billing.buy()]);
    emitUpdate(RESPONSE_CODES.ok, [COMPLETED_PURCHASE]);
    expect(purchaseListener).toHaveBeenCalledTimes(1);
  });

  it('does not report an update without a purchase', () => {
    const { emitUpdate, purchaseListener } = createFixture();
    emitUpdate(BILLING_UNAVAILABLE_CODE);
    expect(purchaseListener).not.toHaveBeenCalled();
  });
});
