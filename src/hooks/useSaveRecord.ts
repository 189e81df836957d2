import { useServices } from '../services/ServicesContext';
import type { Records, RecordStores } from '../store/createStores';
import { useTrySave } from './useTrySave';

/** The returned function shows a toast and returns false when the write fails. */
export function useSaveRecord<Name extends keyof Records>(
  recordName: Name,
): (changes: Partial<Records[Name]>) => boolean {
  const stores: RecordStores = useServices().stores;
  const trySave = useTrySave();
  return changes => trySave(() => stores[recordName].saveChanges(changes));
}
