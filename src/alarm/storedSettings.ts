import type { EffectiveSettings } from '../store/armStateStore';
import type { Stores } from '../store/createStores';
import { getEffectiveSettings } from './effectiveSettings';

/** Whether the owner has finished onboarding and has a PIN that can stop the siren. */
export function isSetUp({ settings, pin }: Stores): boolean {
  return settings.getState().isOnboarded && pin.getState().credential !== null;
}

export function readEffectiveSettings({
  settings,
  triggers,
  entitlement,
}: Stores): EffectiveSettings {
  return getEffectiveSettings(
    settings.getState(),
    triggers.getState(),
    entitlement.getState(),
  );
}
