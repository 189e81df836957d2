import type { ScheduleRule } from '../../src/store/schemas/schedule';

export const SUNDAY = 0b0000001;
const MONDAY = 0b0000010;
export const TUESDAY = 0b0000100;
export const SATURDAY = 0b1000000;
export const EVERY_DAY = 0b1111111;

/** Monday 22:00 to 06:00, unless `fields` says otherwise. */
export function createRule(fields: Partial<ScheduleRule> = {}): ScheduleRule {
  return {
    id: 'night',
    days: MONDAY,
    start: '22:00',
    end: '06:00',
    chargingOnly: false,
    enabled: true,
    ...fields,
  };
}
