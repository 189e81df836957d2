import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useScheduleStatus } from './useScheduleStatus';

/** The schedule's state in one line, such as "Next: Mon 10:00 PM". */
export function useScheduleSummary(): string {
  const { t } = useTranslation();
  const { formatUpcomingTime } = useDateFormatter();
  const status = useScheduleStatus();
  switch (status.kind) {
    case 'off':
      return t('common.off');
    case 'waitingForCharger':
      return t('schedule.waitingForCharger');
    case 'upcoming':
      return t('schedule.next', { time: formatUpcomingTime(status.startMs) });
  }
}
