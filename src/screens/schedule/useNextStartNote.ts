import { useTranslation } from 'react-i18next';
import {
  findActiveOccurrences,
  findNextStartMs,
} from '../../alarm/schedule/occurrences';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useWallTimeMs } from '../../hooks/useWallTimeMs';
import { preventWrapping } from '../../i18n/preventWrapping';
import { useServices } from '../../services/ServicesContext';
import type { ScheduleRule } from '../../store/schemas/schedule';

/** Returns the notice that `rule`, if saved now, waits for its next start. Null outside its range. */
export function useNextStartNote(rule: ScheduleRule): string | null {
  const { t } = useTranslation();
  const { clock } = useServices().platform;
  const { formatWeekdayAndTime } = useDateFormatter();
  const wallTimeMs = useWallTimeMs();
  const isActive = findActiveOccurrences([rule], wallTimeMs, clock).length > 0;
  const startMs = isActive ? findNextStartMs([rule], wallTimeMs, clock) : null;
  return startMs === null
    ? null
    : t('schedule.waitsForNextStart', {
        time: preventWrapping(formatWeekdayAndTime(startMs)),
      });
}
