import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../i18n/dateFormatter';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import type { IntruderPhoto, LoggedEvent } from '../../store/schemas/events';
import { formatDuration } from './formatDuration';

/**
 * The wall time from the start of `event` to `wallTimeMs`.
 * Null unless its record predates monotonic durations, which a null `utcOffsetMs` marks.
 */
function getWallElapsedMs(
  event: LoggedEvent,
  wallTimeMs: number,
): number | null {
  return event.utcOffsetMs === null && wallTimeMs >= event.startedAt
    ? wallTimeMs - event.startedAt
    : null;
}

/** Null when it is unknown. */
export function getEventDurationMs(event: LoggedEvent): number | null {
  return event.kind === 'alarm'
    ? (event.durationMs ?? getWallElapsedMs(event, event.endedAt))
    : event.durationMs;
}

/** Counts from the start of the event, so that a clock change during it does not reorder its times. */
export function getPhotoTimeMs(
  event: LoggedEvent,
  photo: IntruderPhoto,
): number {
  return photo.delayMs === null
    ? photo.takenAt
    : event.startedAt + photo.delayMs;
}

/** One line, such as "14 seconds after the alarm was triggered", or none when that is unknown. */
export function listPhotoDelayLines(
  event: LoggedEvent,
  photo: IntruderPhoto,
  t: TFunction,
): string[] {
  const delayMs = photo.delayMs ?? getWallElapsedMs(event, photo.takenAt);
  return delayMs === null
    ? []
    : [t('photos.delay', { duration: formatDuration(delayMs, t) })];
}

/** "UTC+05:30" */
export function formatEventOffset(
  { startedAt, utcOffsetMs }: LoggedEvent,
  { formatUtcOffset }: DateFormatter,
): string {
  return isolateLeftToRight(formatUtcOffset(startedAt, utcOffsetMs));
}

/** Adds the event's UTC offset to `time` when the phone is in another time zone now. */
export function appendOtherTimeZone(
  time: string,
  event: LoggedEvent,
  dateFormatter: DateFormatter,
): string {
  return dateFormatter.isOtherTimeZone(event.startedAt, event.utcOffsetMs)
    ? `${time} ${formatEventOffset(event, dateFormatter)}`
    : time;
}

/** The local time where the event happened. */
export function formatStartTime(
  event: LoggedEvent,
  dateFormatter: DateFormatter,
): string {
  const time = dateFormatter.formatTime(event.startedAt, event.utcOffsetMs);
  return appendOtherTimeZone(time, event, dateFormatter);
}

export function formatStartDate(
  { startedAt, utcOffsetMs }: LoggedEvent,
  { formatDate }: DateFormatter,
): string {
  const date = formatDate(startedAt, utcOffsetMs);
  // Spanish, French and Portuguese dates start in lowercase.
  return date.charAt(0).toUpperCase() + date.slice(1);
}

export function countDaysSince(
  { startedAt, utcOffsetMs }: LoggedEvent,
  wallTimeMs: number,
  { getDayIndex }: DateFormatter,
): number {
  return getDayIndex(wallTimeMs) - getDayIndex(startedAt, utcOffsetMs);
}

/** "Today", "Yesterday" or the date, as seen at `wallTimeMs`. */
export function formatStartDay(
  event: LoggedEvent,
  wallTimeMs: number,
  dateFormatter: DateFormatter,
  t: TFunction,
): string {
  switch (countDaysSince(event, wallTimeMs, dateFormatter)) {
    case 0:
      return t('events.today');
    case 1:
      return t('events.yesterday');
    default:
      return formatStartDate(event, dateFormatter);
  }
}
