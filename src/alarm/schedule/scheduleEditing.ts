import type { Clock } from '../../platform/time';
import type { Schedule, ScheduleRule } from '../../store/schemas/schedule';
import { findActiveOccurrences, listOccurrences } from './occurrences';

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

/** Adds or replaces `rule`. Saved inside its own range, it waits for its next start. */
export function upsertRule(
  schedule: Schedule,
  rule: ScheduleRule,
  clock: Clock,
): Schedule {
  const rules = schedule.rules.some(({ id }) => id === rule.id)
    ? schedule.rules.map(stored => (stored.id === rule.id ? rule : stored))
    : [...schedule.rules, rule];
  return skipActiveOccurrences({ ...schedule, rules }, [rule], clock);
}

export function removeRule(schedule: Schedule, ruleId: string): Schedule {
  return {
    ...schedule,
    rules: schedule.rules.filter(({ id }) => id !== ruleId),
  };
}
