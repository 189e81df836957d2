import type { Vendor } from './vendors';

/** How to find the system setting that requires the screen lock before a power-off. */
export interface PowerOffLock {
  searchTermId: 'powerOff' | 'lockNetwork';
  /** Only a hint: no vendor documents its path, and it differs between versions. */
  pathId:
    'motorola' | 'nothing' | 'oppo' | 'samsung' | 'vivo' | 'xiaomi' | 'other';
}

/** Null marks a vendor whose phones lack the setting. */
export const POWER_OFF_LOCKS: Record<Vendor, PowerOffLock | null> = {
  google: null,
  motorola: { searchTermId: 'lockNetwork', pathId: 'motorola' },
  nothing: { searchTermId: 'powerOff', pathId: 'nothing' },
  oneplus: { searchTermId: 'powerOff', pathId: 'oppo' },
  oppo: { searchTermId: 'powerOff', pathId: 'oppo' },
  realme: { searchTermId: 'powerOff', pathId: 'oppo' },
  samsung: { searchTermId: 'lockNetwork', pathId: 'samsung' },
  vivo: { searchTermId: 'powerOff', pathId: 'vivo' },
  xiaomi: { searchTermId: 'powerOff', pathId: 'xiaomi' },
  other: { searchTermId: 'powerOff', pathId: 'other' },
};
