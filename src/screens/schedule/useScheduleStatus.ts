import {
  findActiveOccurrences,
  findNextStartMs,
} from '../../alarm/schedule/occurrences';
import { useRecord } from '../../hooks/useRecord';
import { useWallTimeMs } from '../../hooks/useWallTimeMs';
import { useServices } from '../../services/ServicesContext';

type ScheduleStatus =
  | { kind: 'off' }
  | { kind: 'waitingForCharger' }
  | { kind: 'upcoming'; startMs: number };

/** What the schedule does next for a phone that is Disarmed. */
export function useScheduleStatus(): ScheduleStatus {
  const { clock } = useServices().platform;
  const { pro } = useRecord('entitlement');
  const schedule = useRecord('schedule');
  const { rules, skippedOccurrenceIds } = schedule;
  const wallTimeMs = useWallTimeMs();

  const startMs = pro ? findNextStartMs(schedule, wallTimeMs, clock) : null;
  if (startMs === null) {
    return { kind: 'off' };
  }
  const isWaitingForCharger = findActiveOccurrences(
    rules,
    wallTimeMs,
    clock,
  ).some(
    ({ id, rule }) => rule.chargingOnly && !skippedOccurrenceIds.includes(id),
  );
  return isWaitingForCharger
    ? { kind: 'waitingForCharger' }
    : { kind: 'upcoming', startMs };
}
