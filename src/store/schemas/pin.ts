import { z } from 'zod';

export const PIN_LENGTH_RANGE = { minimum: 4, maximum: 8 };

export const pinSchema = z.object({
  /** One field, so that a damaged part invalidates the whole and leads to PIN creation. */
  credential: z
    .object({
      pinHash: z.string().regex(/^\$2b\$0[4-9]\$[./A-Za-z0-9]{53}$/),
      pinSalt: z.string(),
      pinLength: z
        .int()
        .min(PIN_LENGTH_RANGE.minimum)
        .max(PIN_LENGTH_RANGE.maximum),
    })
    .nullable()
    .default(null),
});

export type PinRecord = z.infer<typeof pinSchema>;
