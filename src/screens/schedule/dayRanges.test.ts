import { createRule } from '../../../dev/testing/scheduleRules';
import { toggleWeekday } from '../../alarm/schedule/weekdays';
import type { ScheduleRule } from '../../store/schemas/schedule';
import { listDayRanges } from './dayRanges';

const SUNDAY = 0;
const SATURDAY = 6;

function createSaturdayRule(start: string, end: string): ScheduleRule {
  return createRule({ days: toggleWeekday(0, SATURDAY), start, end });
}

it('returns a daytime range on its own day only', () => {
  const rule = createSaturdayRule('06:00', '12:00');
  expect(listDayRanges(rule, SATURDAY)).toEqual([{ start: 0.25, end: 0.5 }]);
  expect(listDayRanges(rule, SUNDAY)).toEqual([]);
});

it('splits an overnight range at midnight', () => {
  const rule = createSaturdayRule('18:00', '06:00');
  expect(listDayRanges(rule, SATURDAY)).toEqual([{ start: 0.75, end: 1 }]);
  expect(listDayRanges(rule, SUNDAY)).toEqual([{ start: 0, end: 0.25 }]);
});

it('returns nothing on the day after a range that ends at midnight', () => {
  expect(listDayRanges(createSaturdayRule('18:00', '00:00'), SUNDAY)).toEqual(
    [],
  );
});
