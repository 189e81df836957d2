import { z } from 'zod';

export const pinAttemptsSchema = z.object({
  failCount: z.int().nonnegative().default(0),
  lockout: z
    .object({
      /** Wall time, used only after a reboot. */
      lockedUntil: z.number(),
      /** Monotonic time, valid while the boot count equals `bootCount`. */
      deadlineMs: z.number(),
      bootCount: z.int(),
    })
    .nullable()
    .default(null),
});

export type PinAttempts = z.infer<typeof pinAttemptsSchema>;
