import { useStore, type ExtractState } from 'zustand';
import { useServices } from '../services/ServicesContext';
import type { Stores } from '../store/createStores';

/** Returns the current state of one store and renders again when it changes. */
export function useRecord<Name extends keyof Stores>(
  storeName: Name,
): ExtractState<Stores[Name]> {
  return useStore(useServices().stores[storeName]);
}
