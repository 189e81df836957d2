import type { SystemRequirement, SystemStatus } from '../platform/system';
import type { VendorStep } from './vendorSteps';

/** `vendorSteps` stands for all the steps of the phone's vendor. */
type RowId = SystemRequirement | 'vendorSteps';

/** While one is unmet, the siren can be muted, the keypad hidden or the app stopped. */
const ESSENTIAL_ROW_IDS: RowId[] = [
  'audibleAlarms',
  'notifications',
  'fullScreenIntent',
  'backgroundUsage',
  'exactAlarms',
  'batteryExemption',
  'vendorSteps',
];

const RECOMMENDED_ROW_IDS: RowId[] = [
  'screenLock',
  'overlay',
  'hibernationExemption',
  'camera',
  'phoneCalls',
];

export interface ChecklistRow {
  id: RowId;
  isMet: boolean;
  isEssential: boolean;
}

export interface Checklist {
  /** In the order in which the owner should fix them. */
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
  const isNeededById: Partial<Record<RowId, boolean>> = {
    camera: usesIntruderPhoto,
    phoneCalls: hasOwnerNumber,
    vendorSteps: vendorSteps.length > 0,
  };
  const isMetById = {
    ...status,
    vendorSteps: vendorSteps.every(step => step.isConfirmed),
  };
  const rows = [...ESSENTIAL_ROW_IDS, ...RECOMMENDED_ROW_IDS]
    .filter(id => isNeededById[id] ?? true)
    .map(id => ({
      id,
      isMet: isMetById[id],
      isEssential: ESSENTIAL_ROW_IDS.includes(id),
    }));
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
