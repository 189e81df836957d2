export const ScheduleRuleScreen = (): null => null;
