import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay } from 'date-fns/constants';
import { setDay } from 'date-fns/setDay';
import { convertToLocalDate } from '../platform/localTime';
import type { PlatformServices } from '../platform/PlatformServices';

/** Formats in the app's language with the phone's region, time zone and 12/24-hour setting. */
export interface DateFormatter {
  languageTag: string;
  /** "10:42 PM" */
  formatTime(wallTimeMs: number): string;
  /** "22:00" becomes "10:00 PM". */
  formatTimeOfDay(timeOfDay: string): string;
  /** "Mon 10:00 PM" */
  formatWeekdayAndTime(wallTimeMs: number): string;
  /** "Monday, January 11, 2027" */
  formatDate(wallTimeMs: number): string;
  /** `weekday` is 0 for Sunday to 6 for Saturday. */
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** Local calendar days since 1970-01-01, for grouping and comparing by day. */
  getDayIndex(wallTimeMs: number): number;
}

export function createDateFormatter(
  language: string,
  { clock, deviceInfo }: Pick<PlatformServices, 'clock' | 'deviceInfo'>,
): DateFormatter {
  const languageTag = `${language}-${deviceInfo.getRegionCode()}`;
  const timeOptions: Intl.DateTimeFormatOptions = deviceInfo.uses24HourClock()
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  // Latin digits match the keypad and phone numbers. The dates already hold local fields.
  function createFormat(
    options: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat(`${languageTag}-u-nu-latn`, {
      ...options,
      timeZone: 'UTC',
    });
  }
  const timeFormat = createFormat(timeOptions);

  return {
    languageTag,
    formatTime: wallTimeMs =>
      timeFormat.format(convertToLocalDate(wallTimeMs, clock)),
    formatTimeOfDay: timeOfDay =>
      timeFormat.format(new Date(`1970-01-01T${timeOfDay}:00Z`)),
    formatWeekdayAndTime: wallTimeMs =>
      createFormat({ ...timeOptions, weekday: 'short' }).format(
        convertToLocalDate(wallTimeMs, clock),
      ),
    formatDate: wallTimeMs =>
      createFormat({
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }).format(convertToLocalDate(wallTimeMs, clock)),
    formatWeekday: (weekday, width) =>
      createFormat({ weekday: width }).format(setDay(new UTCDate(0), weekday)),
    getDayIndex: wallTimeMs =>
      Math.floor(
        (wallTimeMs + clock.getUtcOffsetMs(wallTimeMs)) / millisecondsInDay,
      ),
  };
}
