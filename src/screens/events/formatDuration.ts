import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import type { TFunction } from 'i18next';

const UNITS = [
  { key: 'durations.days', unitMs: millisecondsInDay },
  { key: 'durations.hours', unitMs: millisecondsInHour },
  { key: 'durations.minutes', unitMs: millisecondsInMinute },
  { key: 'common.seconds', unitMs: millisecondsInSecond },
] as const;

/**
 * Formats the two largest units, as in "1 hour 5 minutes", and at least "1 second".
 * The `formatDuration` of date-fns has no Marathi or Odia.
 */
export function formatDuration(durationMs: number, t: TFunction): string {
  const totalMs = Math.max(durationMs, millisecondsInSecond);
  const [largerUnit, smallerUnit] = UNITS.filter(
    unit => unit.unitMs <= totalMs,
  );
  const larger = t(largerUnit.key, {
    count: Math.floor(totalMs / largerUnit.unitMs),
  });
  const remainderMs = totalMs % largerUnit.unitMs;
  if (!smallerUnit || remainderMs < smallerUnit.unitMs) {
    return larger;
  }
  const smaller = t(smallerUnit.key, {
    count: Math.floor(remainderMs / smallerUnit.unitMs),
  });
  return t('durations.twoUnits', { larger, smaller });
}
