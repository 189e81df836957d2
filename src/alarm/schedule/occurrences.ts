import type { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { millisecondsInWeek } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import {
  convertToLocalDate,
  convertToWallTimeMs,
  type Clock,
} from '../../platform/time';
import type { Schedule, ScheduleRule } from '../../store/schemas/schedule';
import { hasWeekday } from './weekdays';

/** From yesterday, whose overnight range may still run, to the week after a skipped start tomorrow. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7, 8];

/** One run of a rule, from `startMs` up to but excluding `endMs`, in wall time. */
export interface Occurrence {
  /** Built from the local start date, so that a time-zone change leaves it unchanged. */
  id: string;
  rule: ScheduleRule;
  startMs: number;
  endMs: number;
}

export function endsNextDay({
  start,
  end,
}: Pick<ScheduleRule, 'start' | 'end'>): boolean {
  return end < start;
}

function resolveTimeOfDay(
  localDay: UTCDate,
  timeOfDay: string,
  clock: Clock,
): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return convertToWallTimeMs(
    set(localDay, { hours, minutes, seconds: 0, milliseconds: 0 }),
    clock,
  );
}

/** Lists the occurrences of the enabled rules that end after `wallTimeMs`, earliest start first. */
export function listOccurrences(
  rules: ScheduleRule[],
  wallTimeMs: number,
  clock: Clock,
): Occurrence[] {
  const today = convertToLocalDate(wallTimeMs, clock);
  return rules
    .filter(rule => rule.enabled)
    .flatMap(rule =>
      DAY_OFFSETS.map(dayOffset => addDays(today, dayOffset))
        .filter(day => hasWeekday(rule.days, day.getDay()))
        .map(day => ({
          id: `${rule.id}@${lightFormat(day, 'yyyy-MM-dd')}T${rule.start}`,
          rule,
          startMs: resolveTimeOfDay(day, rule.start, clock),
          endMs: resolveTimeOfDay(
            endsNextDay(rule) ? addDays(day, 1) : day,
            rule.end,
            clock,
          ),
        })),
    )
    .filter(({ startMs, endMs }) => endMs > wallTimeMs && endMs > startMs)
    .sort((first, second) => first.startMs - second.startMs);
}

export function findActiveOccurrences(
  rules: ScheduleRule[],
  wallTimeMs: number,
  clock: Clock,
): Occurrence[] {
  return listOccurrences(rules, wallTimeMs, clock).filter(
    ({ startMs }) => startMs <= wallTimeMs,
  );
}

export function findNextStartMs(
  { rules, skippedOccurrenceIds }: Schedule,
  wallTimeMs: number,
  clock: Clock,
): number | null {
  return (
    listOccurrences(rules, wallTimeMs, clock).find(
      ({ id, startMs }) =>
        startMs > wallTimeMs && !skippedOccurrenceIds.includes(id),
    )?.startMs ?? null
  );
}

/** Returns whether the union of the rules leaves any moment from `fromMs` to `toMs` uncovered. */
export function hasCoverageGap(
  rules: ScheduleRule[],
  fromMs: number,
  toMs: number,
  clock: Clock,
): boolean {
  let coveredUntilMs = Math.min(fromMs, toMs);
  // The rules repeat weekly, and a clock that a reboot has reset can be decades off.
  const limitMs = Math.min(toMs, coveredUntilMs + millisecondsInWeek);
  while (coveredUntilMs <= limitMs) {
    const occurrences = findActiveOccurrences(rules, coveredUntilMs, clock);
    if (occurrences.length === 0) {
      return true;
    }
    coveredUntilMs = Math.max(...occurrences.map(({ endMs }) => endMs));
  }
  return false;
}
