import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  createEventStore,
  type EventStore,
  type EventStoreServices,
} from './eventStore';
import { armingSummarySchema } from './schemas/armingSummary';
import { armStateSchema, migrateArmStateToVersion2 } from './schemas/armState';
import { checklistSchema } from './schemas/checklist';
import { entitlementSchema } from './schemas/entitlement';
import { ownerContactSchema } from './schemas/ownerContact';
import { pinSchema } from './schemas/pin';
import { pinAttemptsSchema } from './schemas/pinAttempts';
import { recoverySchema } from './schemas/recovery';
import { scheduleSchema } from './schemas/schedule';
import { settingsSchema } from './schemas/settings';
import { theftKitSchema } from './schemas/theftKit';
import { triggerTogglesSchema } from './schemas/triggers';
import {
  readRecord,
  writeRecord,
  type RecordDefinition,
  type StorageServices,
} from './storedRecord';
import { createWriteQueue, type WriteQueue } from './writeQueue';

/** Each name is also the record's storage key. */
const RECORD_DEFINITIONS = {
  armingSummary: { schema: armingSummarySchema },
  armState: { schema: armStateSchema, migrations: [migrateArmStateToVersion2] },
  checklist: { schema: checklistSchema },
  entitlement: { schema: entitlementSchema },
  ownerContact: { schema: ownerContactSchema },
  pin: { schema: pinSchema },
  pinAttempts: { schema: pinAttemptsSchema },
  recovery: { schema: recoverySchema },
  schedule: { schema: scheduleSchema },
  settings: { schema: settingsSchema },
  theftKit: { schema: theftKitSchema },
  triggers: { schema: triggerTogglesSchema },
} satisfies Record<string, RecordDefinition>;

type RecordName = keyof typeof RECORD_DEFINITIONS;

export type Records = {
  [Name in RecordName]: z.infer<(typeof RECORD_DEFINITIONS)[Name]['schema']>;
};

export interface RecordStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** For the owner's edits. When the write fails, it throws and changes nothing. */
  saveChanges(changes: Partial<State>): void;
  /** For facts that hold whatever storage does. The state changes at once, and a failed write is retried. */
  saveWithRetry(changes: Partial<State>): void;
}

export type RecordStores = { [Name in RecordName]: RecordStore<Records[Name]> };

export interface Stores extends RecordStores {
  events: EventStore;
  writeQueue: WriteQueue;
}

function createRecordStore(
  services: StorageServices,
  writeQueue: WriteQueue,
  key: string,
  definition: RecordDefinition,
): RecordStore<object> {
  const { setState, ...store } = createStore<object>(() =>
    readRecord(services, key, definition),
  );
  return {
    ...store,
    saveChanges(changes) {
      writeRecord(services, key, definition, {
        ...store.getState(),
        ...changes,
      });
      setState(changes);
    },
    saveWithRetry(changes) {
      setState(changes);
      writeQueue.queueWrite(key, () =>
        writeRecord(services, key, definition, store.getState()),
      );
    },
  };
}

export function createStores(services: EventStoreServices): Stores {
  const writeQueue = createWriteQueue(services);
  const recordStores = Object.fromEntries(
    Object.entries(RECORD_DEFINITIONS).map(([key, definition]) => [
      key,
      createRecordStore(services, writeQueue, key, definition),
    ]),
  ) as RecordStores;
  return {
    ...recordStores,
    writeQueue,
    events: createEventStore(services, writeQueue),
  };
}
