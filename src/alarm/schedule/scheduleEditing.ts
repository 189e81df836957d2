import type { Clock } from '../../platform/time';
import type { Schedule, ScheduleRule } from '../../store/schemas/schedule';
import { findActiveOccurrences, listOccurrences } from './occurrences';

export const MAX_RULE_COUNT = 20;

/** Returns `schedule` with the running occurrences of `rules` skipped, and ended skips dropped. */
export function skipActiveOccurrences(
  schedule: Schedule,
  rules: ScheduleRule[],
  clock: Clock,
): Schedule {
  const wallTimeMs = clock.getWallTimeMs();
  const activeIds = findActiveOccurrences(rules, wallTimeMs, clock).map(
    ({ id }) => id,
  );
  const skippedOccurrenceIds = listOccurrences(
    schedule.rules,
    wallTimeMs,
    clock,
  )
    .map(({ id }) => id)
    .filter(
      id =>
        activeIds.includes(id) || schedule.skippedOccurrenceIds.includes(id),
    );
  return { ...schedule, skippedOccurrenceIds };
}

/** Adds or replaces `rule`. Inside its own range, a new, enabled or retimed rule waits for its next start. */
export function upsertRule(
  schedule: Schedule,
  rule: ScheduleRule,
  clock: Clock,
): Schedule {
  const previous = schedule.rules.find(({ id }) => id === rule.id);
  const rules = previous
    ? schedule.rules.map(stored => (stored === previous ? rule : stored))
    : [...schedule.rules, rule];
  const keepsTiming =
    previous?.enabled &&
    previous.days === rule.days &&
    previous.start === rule.start &&
    previous.end === rule.end;
  return skipActiveOccurrences(
    { ...schedule, rules },
    keepsTiming ? [] : [rule],
    clock,
  );
}

export function removeRule(schedule: Schedule, ruleId: string): Schedule {
  return {
    ...schedule,
    rules: schedule.rules.filter(({ id }) => id !== ruleId),
  };
}
