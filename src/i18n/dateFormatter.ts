import { UTCDate } from '@date-fns/utc';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { setDay } from 'date-fns/setDay';
import type { PlatformServices } from '../platform/PlatformServices';

/** Local time minus UTC. Without one, the phone's current time zone applies. */
type UtcOffsetMs = number | null;

/** Formats in the app's language with the phone's region and 12/24-hour setting. */
export interface DateFormatter {
  languageTag: string;
  /** "10:42 PM" */
  formatTime(wallTimeMs: number, utcOffsetMs?: UtcOffsetMs): string;
  /** "10:42:05 PM" */
  formatExactTime(wallTimeMs: number, utcOffsetMs?: UtcOffsetMs): string;
  /** "UTC+05:30" */
  formatUtcOffset(wallTimeMs: number, utcOffsetMs?: UtcOffsetMs): string;
  /** True when the phone's current time zone gives `wallTimeMs` another offset. */
  isOtherTimeZone(wallTimeMs: number, utcOffsetMs: UtcOffsetMs): boolean;
  /** "22:00" becomes "10:00 PM". */
  formatTimeOfDay(timeOfDay: string): string;
  /** "Mon 10:00 PM", or "Mon, Jan 18, 10:00 PM" from a week ahead. */
  formatUpcomingTime(wallTimeMs: number): string;
  /** "Monday, January 11, 2027" */
  formatDate(wallTimeMs: number, utcOffsetMs?: UtcOffsetMs): string;
  /** `weekday` is 0 for Sunday to 6 for Saturday. */
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** Local calendar days since 1970-01-01, for grouping and comparing by day. */
  getDayIndex(wallTimeMs: number, utcOffsetMs?: UtcOffsetMs): number;
}

export function createDateFormatter(
  language: string,
  { clock, deviceInfo }: Pick<PlatformServices, 'clock' | 'deviceInfo'>,
): DateFormatter {
  const languageTag = `${language}-${deviceInfo.getRegionCode()}`;
  const timeOptions: Intl.DateTimeFormatOptions = deviceInfo.uses24HourClock()
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  // Hermes rejects a tag that Android does not list, such as hi-US, and then needs the bare
  // language. Latin digits match the keypad and phone numbers.
  const locales = [languageTag, language].map(tag => `${tag}-u-nu-latn`);
  // Constructing a format is slow on Hermes.
  const formatCache = new Map<string, Intl.DateTimeFormat>();

  /** The UTC fields of `localDate` hold the local time. */
  function formatLocalDate(
    localDate: Date,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const cacheKey = JSON.stringify(options);
    const format =
      formatCache.get(cacheKey) ??
      new Intl.DateTimeFormat(locales, { ...options, timeZone: 'UTC' });
    formatCache.set(cacheKey, format);
    return format.format(localDate);
  }

  function getOffsetMs(wallTimeMs: number, utcOffsetMs?: UtcOffsetMs): number {
    return utcOffsetMs ?? clock.getUtcOffsetMs(wallTimeMs);
  }

  function formatWallTime(
    wallTimeMs: number,
    options: Intl.DateTimeFormatOptions,
    utcOffsetMs?: UtcOffsetMs,
  ): string {
    const localMs = wallTimeMs + getOffsetMs(wallTimeMs, utcOffsetMs);
    return formatLocalDate(new Date(localMs), options);
  }

  function getDayIndex(wallTimeMs: number, utcOffsetMs?: UtcOffsetMs): number {
    const localMs = wallTimeMs + getOffsetMs(wallTimeMs, utcOffsetMs);
    return Math.floor(localMs / millisecondsInDay);
  }

  return {
    languageTag,
    formatTime: (wallTimeMs, utcOffsetMs) =>
      formatWallTime(wallTimeMs, timeOptions, utcOffsetMs),
    formatExactTime: (wallTimeMs, utcOffsetMs) =>
      formatWallTime(
        wallTimeMs,
        { ...timeOptions, second: '2-digit' },
        utcOffsetMs,
      ),
    formatUtcOffset(wallTimeMs, utcOffsetMs) {
      const offsetMs = getOffsetMs(wallTimeMs, utcOffsetMs);
      const magnitude = lightFormat(new UTCDate(Math.abs(offsetMs)), 'HH:mm');
      return `UTC${offsetMs < 0 ? '-' : '+'}${magnitude}`;
    },
    isOtherTimeZone: (wallTimeMs, utcOffsetMs) =>
      utcOffsetMs !== null && utcOffsetMs !== clock.getUtcOffsetMs(wallTimeMs),
    formatTimeOfDay: timeOfDay =>
      formatLocalDate(new Date(`1970-01-01T${timeOfDay}:00Z`), timeOptions),
    formatUpcomingTime(wallTimeMs) {
      const dayCount =
        getDayIndex(wallTimeMs) - getDayIndex(clock.getWallTimeMs());
      const dateOptions =
        dayCount >= daysInWeek
          ? ({ day: 'numeric', month: 'short' } as const)
          : {};
      return formatWallTime(wallTimeMs, {
        ...timeOptions,
        ...dateOptions,
        weekday: 'short',
      });
    },
    formatDate: (wallTimeMs, utcOffsetMs) =>
      formatWallTime(
        wallTimeMs,
        { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
        utcOffsetMs,
      ),
    formatWeekday: (weekday, width) =>
      formatLocalDate(setDay(new UTCDate(0), weekday), { weekday: width }),
    getDayIndex,
  };
}
