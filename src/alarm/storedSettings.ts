import type { EffectiveSettings } from '../store/armStateStore';
import type { Stores } from '../store/createStores';
import type { PinRecord } from '../store/pinStore';
import type { Settings } from '../store/settingsStore';
import { getEffectiveSettings } from './effectiveSettings';

/** Whether the owner has finished onboarding and has a PIN that can stop the siren. */
export function isSetUp(settings: Settings, pin: PinRecord): boolean {
  return settings.isOnboarded && pin.credential !== null;
}

export function readIsSetUp({ settings, pin }: Stores): boolean {
  return isSetUp(settings.getState(), pin.getState());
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
