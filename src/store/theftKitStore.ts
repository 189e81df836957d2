import { z } from 'zod';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';

const imeiSchema = z
  .string()
  .regex(/^\d{15}$/)
  .nullable();

const theftKitSchema = z.object({
  imei1: imeiSchema,
  imei2: imeiSchema,
  billPhotoPath: z.string().nullable(),
  stepsDone: z.array(z.string()),
  hasUnsentChanges: z.boolean(),
});

export type TheftKit = z.infer<typeof theftKitSchema>;

const DEFAULT_THEFT_KIT: TheftKit = {
  imei1: null,
  imei2: null,
  billPhotoPath: null,
  stepsDone: [],
  hasUnsentChanges: false,
};

export function createTheftKitStore(
  services: StorageServices,
): RecordStore<TheftKit> {
  return createRecordStore(services, {
    key: 'theftKit',
    schema: theftKitSchema,
    defaults: DEFAULT_THEFT_KIT,
  });
}
