import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { FakePhone } from '../fakes/FakePhone';

/** Formats the phone's local time. `pattern` is a date-fns pattern. */
export function formatPhoneTime(
  { clock, deviceInfo }: FakePhone,
  pattern = deviceInfo.is24HourClock ? 'HH:mm' : 'h:mm',
): string {
  const wallTimeMs = clock.getWallTimeMs();
  return format(
    new UTCDate(wallTimeMs + clock.getUtcOffsetMs(wallTimeMs)),
    pattern,
  );
}
