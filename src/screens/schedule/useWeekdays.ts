import { daysInWeek } from 'date-fns/constants';
import { useMemo } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../services/ServicesContext';

interface NamedWeekday {
  /** 0 is Sunday, 6 is Saturday. */
  weekday: number;
  shortName: string;
  longName: string;
}

/** The seven days, starting with the first day of the week in the phone's locale. */
export function useWeekdays(): NamedWeekday[] {
  const { deviceInfo } = useServices().platform;
  const { formatWeekday } = useDateFormatter();
  return useMemo(() => {
    const firstWeekday = deviceInfo.getFirstWeekday();
    return Array.from({ length: daysInWeek }, (_, index) => {
      const weekday = (firstWeekday + index) % daysInWeek;
      return {
        weekday,
        shortName: formatWeekday(weekday, 'short'),
        longName: formatWeekday(weekday, 'long'),
      };
    });
  }, [deviceInfo, formatWeekday]);
}
