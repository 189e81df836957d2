import { format } from 'date-fns/format';
import { convertToLocalDate } from '../../src/platform/time';
import type { FakePhone } from '../fakes/FakePhone';

/** Formats the phone's local time. `pattern` is a date-fns pattern. */
export function formatPhoneTime(
  { clock, deviceInfo }: FakePhone,
  pattern = deviceInfo.is24HourClock ? 'HH:mm' : 'h:mm',
): string {
  return format(convertToLocalDate(clock.getWallTimeMs(), clock), pattern);
}
