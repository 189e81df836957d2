import { z } from 'zod';

const deadlineSchema = z.object({
  /** Wall time, used only after a reboot. */
  lockedUntil: z.number(),
  /** Monotonic time, valid while the boot count equals `bootCount`. */
  deadlineMs: z.number(),
  bootCount: z.int(),
});

export const pinAttemptsSchema = z.object({
  failCount: z.int().nonnegative().default(0),
  lockout: deadlineSchema.nullable().default(null),
  /** When `failCount` returns to 0. Set only while Disarmed. */
  failCountExpiry: deadlineSchema.nullable().default(null),
});

export type PersistentDeadline = z.infer<typeof deadlineSchema>;
export type PinAttempts = z.infer<typeof pinAttemptsSchema>;
