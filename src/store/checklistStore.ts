import { z } from 'zod';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';

const checklistSchema = z.object({
  /** Vendor steps that no API reads and that the owner has confirmed. */
  confirmedStepIds: z.array(z.string()),
});

export type ChecklistRecord = z.infer<typeof checklistSchema>;

export function createChecklistStore(
  services: StorageServices,
): RecordStore<ChecklistRecord> {
  return createRecordStore(services, {
    key: 'checklist',
    schema: checklistSchema,
    defaults: { confirmedStepIds: [] },
  });
}
