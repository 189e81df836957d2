import { z } from 'zod';
import { createRecordStore, type RecordStore } from './recordStore';
import type { StorageServices } from './storedRecord';

export const triggerTogglesSchema = z.object({
  motion: z.boolean(),
  charger: z.boolean(),
  screen: z.boolean(),
  sim: z.boolean(),
  earphones: z.boolean(),
  airplane: z.boolean(),
  pocket: z.boolean(),
});

export type TriggerToggles = z.infer<typeof triggerTogglesSchema>;

export const DEFAULT_TRIGGER_TOGGLES: TriggerToggles = {
  motion: true,
  charger: true,
  screen: false,
  sim: false,
  earphones: false,
  airplane: false,
  pocket: false,
};

export function createTriggersStore(
  services: StorageServices,
): RecordStore<TriggerToggles> {
  return createRecordStore(services, {
    key: 'triggers',
    schema: triggerTogglesSchema,
    defaults: DEFAULT_TRIGGER_TOGGLES,
  });
}
