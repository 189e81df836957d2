import { removeRule, upsertRule } from '../../alarm/schedule/scheduleEditing';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useServices } from '../../services/ServicesContext';
import type { ScheduleRule } from '../../store/schemas/schedule';

/** Each action shows a toast and returns false when its write fails. */
interface RuleActions {
  saveRule(rule: ScheduleRule): boolean;
  deleteRule(ruleId: string): boolean;
}

export function useRuleActions(): RuleActions {
  const { platform, stores } = useServices();
  const { getState } = stores.schedule;
  const saveSchedule = useSaveRecord('schedule');
  return {
    saveRule: rule =>
      saveSchedule(upsertRule(getState(), rule, platform.clock)),
    deleteRule: ruleId => saveSchedule(removeRule(getState(), ruleId)),
  };
}
