import { useTranslation } from 'react-i18next';
import {
  findActiveOccurrences,
  findNextStartMs,
} from '../../alarm/schedule/occurrences';
import { upsertRule } from '../../alarm/schedule/scheduleEditing';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRecord } from '../../hooks/useRecord';
import { useWallTimeMs } from '../../hooks/useWallTimeMs';
import { preventWrapping } from '../../i18n/preventWrapping';
import { useServices } from '../../services/ServicesContext';
import type { ScheduleRule } from '../../store/schemas/schedule';

/** Returns the notice that `rule`, if saved now, waits for its next start. Null if no start is skipped. */
export function useNextStartNote(rule: ScheduleRule): string | null {
  const { t } = useTranslation();
  const { clock } = useServices().platform;
  const { formatUpcomingTime } = useDateFormatter();
  const wallTimeMs = useWallTimeMs();
  const saved = upsertRule(useRecord('schedule'), rule, clock);
  const isSkipped = findActiveOccurrences([rule], wallTimeMs, clock).some(
    ({ id }) => saved.skippedOccurrenceIds.includes(id),
  );
  const startMs = isSkipped
    ? findNextStartMs({ ...saved, rules: [rule] }, wallTimeMs, clock)
    : null;
  return startMs === null
    ? null
    : t('schedule.waitsForNextStart', {
        time: preventWrapping(formatUpcomingTime(startMs)),
      });
}
