import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import type { Records, RecordStore, RecordStores } from '../store/createStores';

/** Returns the current value of one record and renders again when it changes. */
export function useRecord<Name extends keyof Records>(
  recordName: Name,
): Records[Name] {
  const stores: RecordStores = useServices().stores;
  const store: RecordStore<Records[Name]> = stores[recordName];
  return useStore(store);
}
