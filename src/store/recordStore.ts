import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  readRecord,
  writeRecord,
  type RecordDefinition,
  type StorageServices,
} from './storedRecord';

export interface RecordStore<State> extends StoreApi<State> {
  readonly key: string;
  /** Writes, then updates the state. When the write fails it throws and changes nothing. */
  saveChanges(changes: Partial<State>): void;
  /** Writes the current state, and throws when that fails. */
  writeState(): void;
}

export function createRecordStore<Schema extends z.ZodObject>(
  services: StorageServices,
  definition: RecordDefinition<Schema>,
): RecordStore<z.infer<Schema>> {
  const store = createStore(() => readRecord(services, definition));
  return {
    ...store,
    key: definition.key,
    writeState: () => writeRecord(services, definition.key, store.getState()),
    saveChanges(changes) {
      const nextState = { ...store.getState(), ...changes };
      writeRecord(services, definition.key, nextState);
      store.setState(nextState);
    },
  };
}
