import { z } from 'zod';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';

const pinAttemptsSchema = z.object({
  failCount: z.int().nonnegative(),
  lockout: z
    .object({
      /** Wall time, used only after a reboot. */
      lockedUntil: z.number(),
      /** Monotonic time, valid while the boot count equals `bootCount`. */
      deadlineMs: z.number(),
      bootCount: z.int(),
    })
    .nullable(),
});

export type PinAttempts = z.infer<typeof pinAttemptsSchema>;

export function createPinAttemptsStore(
  services: StorageServices,
): RecordStore<PinAttempts> {
  return createRecordStore(services, {
    key: 'pinAttempts',
    schema: pinAttemptsSchema,
    defaults: { failCount: 0, lockout: null },
  });
}
