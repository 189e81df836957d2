import type { SystemPage } from '../platform/system';
import type { Vendor } from './vendors';

/** Null marks a step that has no page which an app can open. */
const STEP_PAGES = {
  autoLaunch: 'appInfo',
  autostart: 'vendorAutostart',
  backgroundActivity: 'appInfo',
  backgroundPopups: 'appInfo',
  backgroundPower: null,
  batteryCare: null,
  batterySaver: 'appInfo',
  deepOptimization: null,
  lockInRecents: null,
  lockScreenWindows: 'vendorPermissions',
  sleepingApps: null,
  unrestrictedBattery: 'appInfo',
} satisfies Record<string, SystemPage | null>;

type VendorStepId = keyof typeof STEP_PAGES;

const VENDOR_STEP_IDS: Record<Vendor, VendorStepId[]> = {
  google: [],
  motorola: ['unrestrictedBattery', 'batteryCare'],
  nothing: [],
  oneplus: ['backgroundActivity', 'deepOptimization', 'lockInRecents'],
  oppo: ['autoLaunch', 'backgroundActivity', 'lockInRecents'],
  realme: [
    'autoLaunch',
    'backgroundActivity',
    'backgroundPopups',
    'lockInRecents',
  ],
  samsung: ['unrestrictedBattery', 'sleepingApps'],
  vivo: ['autostart', 'backgroundPower', 'lockInRecents'],
  xiaomi: ['autostart', 'batterySaver', 'lockScreenWindows', 'lockInRecents'],
  other: [],
};

/** A vendor setting that no API reads, so the owner confirms it. */
export interface VendorStep {
  id: VendorStepId;
  page: SystemPage | null;
  isConfirmed: boolean;
}

export function getVendorSteps(
  vendor: Vendor,
  confirmedStepIds: string[],
): VendorStep[] {
  return VENDOR_STEP_IDS[vendor].map(id => ({
    id,
    page: STEP_PAGES[id],
    isConfirmed: confirmedStepIds.includes(id),
  }));
}
