import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { endsNextDay } from '../../alarm/schedule/occurrences';
import { hasWeekday } from '../../alarm/schedule/weekdays';
import type { ScheduleRule } from '../../store/schemas/schedule';

/** Part of one day, from 0 at its start to 1 at its end. */
interface DayRange {
  start: number;
  end: number;
}

function getDayFraction(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return (hours * minutesInHour + minutes) / minutesInDay;
}

/** Lists the parts of `weekday` that `rule` covers, including the rest of the previous night. */
export function listDayRanges(rule: ScheduleRule, weekday: number): DayRange[] {
  const start = getDayFraction(rule.start);
  const end = getDayFraction(rule.end);
  const previousWeekday = (weekday + daysInWeek - 1) % daysInWeek;
  const ranges: DayRange[] = [];
  if (endsNextDay(rule) && hasWeekday(rule.days, previousWeekday)) {
    ranges.push({ start: 0, end });
  }
  if (hasWeekday(rule.days, weekday)) {
    ranges.push({ start, end: endsNextDay(rule) ? 1 : end });
  }
  return ranges.filter(range => range.end > range.start);
}
