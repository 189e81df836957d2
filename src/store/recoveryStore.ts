import { z } from 'zod';
import { wallTimeSchema } from './eventSchema';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';

/** The state that the next process reads after a process death. */
const recoverySchema = z.object({
  heartbeat: z
    .object({
      wallTimeMs: wallTimeSchema,
      monotonicTimeMs: z.number(),
      bootCount: z.int(),
    })
    .nullable(),
  /** The alarm stream's volume index from before the siren, until it is restored. */
  previousAlarmVolume: z.int().nonnegative().nullable(),
});

export type Recovery = z.infer<typeof recoverySchema>;

export function createRecoveryStore(
  services: StorageServices,
): RecordStore<Recovery> {
  return createRecordStore(services, {
    key: 'recovery',
    schema: recoverySchema,
    defaults: { heartbeat: null, previousAlarmVolume: null },
  });
}
