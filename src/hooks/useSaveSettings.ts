import { useServices } from '../services/ServicesContext';
import type { Settings } from '../store/settingsStore';
import { useTrySave } from './useTrySave';

/** The returned function shows a toast and returns false when the write fails. */
export function useSaveSettings(): (changes: Partial<Settings>) => boolean {
  const { settings } = useServices().stores;
  const trySave = useTrySave();
  return changes => trySave(() => settings.saveChanges(changes));
}
