import { z } from 'zod';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';

const entitlementSchema = z.object({
  pro: z.boolean(),
  purchaseToken: z.string().nullable(),
  verifiedAt: z.number().nullable(),
  /** True from the launch of a purchase flow until the store reports its outcome. */
  isPurchaseStarted: z.boolean(),
  isPending: z.boolean(),
  isAcknowledged: z.boolean(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const DEFAULT_ENTITLEMENT: Entitlement = {
  pro: false,
  purchaseToken: null,
  verifiedAt: null,
  isPurchaseStarted: false,
  isPending: false,
  isAcknowledged: false,
};

export function createEntitlementStore(
  services: StorageServices,
): RecordStore<Entitlement> {
  return createRecordStore(services, {
    key: 'entitlement',
    schema: entitlementSchema,
    defaults: DEFAULT_ENTITLEMENT,
  });
}
