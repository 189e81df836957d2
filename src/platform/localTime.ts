import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay } from 'date-fns/constants';
import type { Clock } from './Clock';

/**
 * Returns a date whose fields read as the phone's local time. The offset comes from
 * `clock`, because the JavaScript engine can keep using a time zone that has changed.
 */
export function convertToLocalDate(wallTimeMs: number, clock: Clock): UTCDate {
  return new UTCDate(wallTimeMs + clock.getUtcOffsetMs(wallTimeMs));
}

/**
 * The inverse of `convertToLocalDate`. At a daylight-saving change, a repeated time means
 * its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function convertToWallTimeMs(localDate: UTCDate, clock: Clock): number {
  const localMs = localDate.getTime();
  const candidates = [
    localMs - millisecondsInDay,
    localMs + millisecondsInDay,
  ].map(nearbyMs => localMs - clock.getUtcOffsetMs(nearbyMs));
  return (
    candidates.find(
      wallTimeMs => wallTimeMs + clock.getUtcOffsetMs(wallTimeMs) === localMs,
    ) ?? candidates[0]
  );
}
