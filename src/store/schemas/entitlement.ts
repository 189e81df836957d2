import { z } from 'zod';

export const entitlementSchema = z.object({
  pro: z.boolean().default(false),
  purchaseToken: z.string().nullable().default(null),
  verifiedAt: z.number().nullable().default(null),
  /** True from the launch of a purchase flow until Play reports its outcome. */
  isPurchaseStarted: z.boolean().default(false),
  isPending: z.boolean().default(false),
  isAcknowledged: z.boolean().default(false),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
