import { getEffectiveSettings } from '../alarm/effectiveSettings';
import type { EffectiveSettings } from '../store/schemas/armState';
import { useRecord } from './useRecord';

/** The settings with which the phone would arm now. */
export function useEffectiveSettings(): EffectiveSettings {
  return getEffectiveSettings(
    useRecord('settings'),
    useRecord('triggers'),
    useRecord('entitlement'),
  );
}
