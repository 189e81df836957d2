import { z } from 'zod';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';

/** An empty string is a field that the owner has not filled in. */
const ownerContactSchema = z.object({
  name: z.string(),
  phone: z.e164().or(z.literal('')),
  message: z.string(),
});

export type OwnerContact = z.infer<typeof ownerContactSchema>;

export function createOwnerContactStore(
  services: StorageServices,
): RecordStore<OwnerContact> {
  return createRecordStore(services, {
    key: 'ownerContact',
    schema: ownerContactSchema,
    defaults: { name: '', phone: '', message: '' },
  });
}
