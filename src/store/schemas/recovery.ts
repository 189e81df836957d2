import { z } from 'zod';
import { interruptionSchema, wallTimeSchema } from './events';

/** The state that the next process reads after a process death. */
export const recoverySchema = z.object({
  heartbeat: z
    .object({
      wallTimeMs: wallTimeSchema,
      monotonicTimeMs: z.number(),
      bootCount: z.int(),
      appUpdateTimeMs: z.number().nullable().default(null),
    })
    .nullable()
    .default(null),
  /** The interruption in progress, with its duration up to the heartbeat. */
  interruption: interruptionSchema.nullable().default(null),
  /** The protected time of this arming up to the heartbeat. */
  protectedMs: z.number().nonnegative().default(0),
  /** The alarm stream's volume index from before the siren, until it is restored. */
  previousAlarmVolume: z.int().nonnegative().nullable().default(null),
});

export type Recovery = z.infer<typeof recoverySchema>;
