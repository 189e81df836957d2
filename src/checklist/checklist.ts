import type { SystemRequirement, SystemStatus } from '../platform/system';
import type { VendorStep } from './vendorSteps';

/** The requirements of every owner, in display order. */
const BASE_REQUIREMENTS: SystemRequirement[] = [
  'notifications',
  'fullScreenIntent',
  'overlay',
  'exactAlarms',
  'batteryExemption',
  'backgroundUsage',
  'hibernationExemption',
  'audibleAlarms',
  'screenLock',
];

export interface ChecklistRow {
  /** `vendorSteps` stands for all the steps of the phone's vendor. */
  id: SystemRequirement | 'vendorSteps';
  isMet: boolean;
}

export interface Checklist {
  rows: ChecklistRow[];
  fixCount: number;
  isSirenMuted: boolean;
  /** True when the app has no way to open the PIN screen from the background. */
  isPinScreenBlocked: boolean;
}

export interface ChecklistConditions {
  usesIntruderPhoto: boolean;
  hasOwnerNumber: boolean;
  vendorSteps: VendorStep[];
}

export function buildChecklist(
  status: SystemStatus,
  { usesIntruderPhoto, hasOwnerNumber, vendorSteps }: ChecklistConditions,
): Checklist {
  const rows: ChecklistRow[] = BASE_REQUIREMENTS.map(id => ({
    id,
    isMet: status[id],
  }));
  if (usesIntruderPhoto) {
    rows.push({ id: 'camera', isMet: status.camera });
  }
  if (hasOwnerNumber) {
    rows.push({ id: 'phoneCalls', isMet: status.phoneCalls });
  }
  if (vendorSteps.length > 0) {
    const isMet = vendorSteps.every(step => step.isConfirmed);
    rows.push({ id: 'vendorSteps', isMet });
  }
  // A full-screen intent is part of a notification, so it needs both permissions.
  const canUseFullScreenIntent =
    status.notifications && status.fullScreenIntent;
  // Xiaomi blocks windows over the lock screen by default, despite Android's permissions.
  const isBlockedByVendor = vendorSteps.some(
    step => step.id === 'lockScreenWindows' && !step.isConfirmed,
  );
  return {
    rows,
    fixCount: rows.filter(row => !row.isMet).length,
    isSirenMuted: !status.audibleAlarms,
    isPinScreenBlocked:
      isBlockedByVendor || (!canUseFullScreenIntent && !status.overlay),
  };
}

/** Android removes an app with the battery exemption from its "Alarms & reminders" page. */
export function requiresExactAlarmsFirst(
  requirement: SystemRequirement,
  rows: ChecklistRow[],
): boolean {
  return (
    requirement === 'batteryExemption' &&
    rows.some(row => row.id === 'exactAlarms' && !row.isMet)
  );
}
