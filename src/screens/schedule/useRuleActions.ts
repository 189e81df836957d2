import { removeRule, upsertRule } from '../../alarm/schedule/scheduleEditing';
import { useTrySave } from '../../hooks/useTrySave';
import { useServices } from '../../services/ServicesContext';
import type { ScheduleRule } from '../../store/scheduleStore';

/** Each action shows a toast and returns false when its write fails. */
interface RuleActions {
  saveRule(rule: ScheduleRule): boolean;
  deleteRule(ruleId: string): boolean;
}

export function useRuleActions(): RuleActions {
  const { platform, stores } = useServices();
  const { getState, saveChanges } = stores.schedule;
  const trySave = useTrySave();
  return {
    saveRule: rule =>
      trySave(() => saveChanges(upsertRule(getState(), rule, platform.clock))),
    deleteRule: ruleId =>
      trySave(() => saveChanges(removeRule(getState(), ruleId))),
  };
}
