import { z } from 'zod';
import { wallTimeSchema } from './events';

/** The state that the next process reads after a process death. */
export const recoverySchema = z.object({
  heartbeat: z
    .object({
      wallTimeMs: wallTimeSchema,
      monotonicTimeMs: z.number(),
      bootCount: z.int(),
    })
    .nullable()
    .default(null),
  /** The alarm stream's volume index from before the siren, until it is restored. */
  previousAlarmVolume: z.int().nonnegative().nullable().default(null),
});

export type Recovery = z.infer<typeof recoverySchema>;
