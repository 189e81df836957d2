import { useStore, type ExtractState } from 'zustand';
import type { Stores } from '../store/createStores';
import { useServices } from './ServicesContext';

/** Returns the current state of one store and renders again when it changes. */
export function useRecord<Name extends keyof Stores>(
  storeName: Name,
): ExtractState<Stores[Name]> {
  return useStore(useServices().stores[storeName]);
}
