import { buildChecklist, type Checklist } from '../../checklist/checklist';
import { getVendorSteps } from '../../checklist/vendorSteps';
import { useEffectiveSettings } from '../../hooks/useEffectiveSettings';
import { useRecord } from '../../hooks/useRecord';
import { useSystemStatus } from '../../hooks/useSystemStatus';
import { useBrand } from './useBrand';

const EMPTY_CHECKLIST: Checklist = {
  rows: [],
  fixCount: 0,
  isSirenMuted: false,
  isPinScreenBlocked: false,
};

export interface ChecklistState extends Checklist {
  /** False while loading and after a failed read. The checklist is then empty. */
  isLoaded: boolean;
  hasFailed: boolean;
  /**
   * Resolves with the current checklist, or with null when the read fails.
   * Needed before arming: the notification shade changes Do Not Disturb while
   * the app stays in the foreground.
   */
  refreshChecklist(): Promise<Checklist | null>;
}

/** The checklist, read again whenever the calling screen becomes visible. */
export function useChecklist(): ChecklistState {
  const { value: status, hasFailed, refreshValue } = useSystemStatus();
  const { confirmedStepIds } = useRecord('checklist');
  const conditions = {
    usesIntruderPhoto: useEffectiveSettings().intruderPhoto,
    hasOwnerNumber: useRecord('ownerContact').phone !== '',
    vendorSteps: getVendorSteps(useBrand().vendor, confirmedStepIds),
  };
  return {
    ...(status ? buildChecklist(status, conditions) : EMPTY_CHECKLIST),
    isLoaded: status !== null,
    hasFailed,
    async refreshChecklist() {
      const currentStatus = await refreshValue();
      return currentStatus && buildChecklist(currentStatus, conditions);
    },
  };
}
