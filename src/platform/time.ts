import type { ComponentType } from 'react';
import { UTCDate } from '@date-fns/utc';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';

export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this value. */
  getWallTimeMs(): number;
  /** Milliseconds since boot, including deep sleep. */
  getMonotonicTimeMs(): number;
  getBootCount(): number;
  /** Local time minus UTC at `wallTimeMs`, in the phone's current time zone. */
  getUtcOffsetMs(wallTimeMs: number): number;
  /** A one-shot timer that also runs while no activity is resumed. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

/** AlarmManager alarms. Each starts the service, also in a terminated process; a reboot clears them. */
export interface SystemAlarms {
  setScheduleAlarm(wallTimeMs: number): void;
  cancelScheduleAlarm(): void;
  setWatchdogAlarm(delayMs: number): void;
  cancelWatchdogAlarm(): void;
}

export interface TimePickerProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Initial time as "HH:mm". */
  time: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  /** Receives the chosen time as "HH:mm". */
  onConfirm(time: string): void;
  onCancel(): void;
}

/** A modal time picker that is open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;

/**
 * Returns a date whose fields read as the phone's local time. The offset comes from
 * `clock`, because the JavaScript engine can keep using a time zone that has changed.
 */
export function convertToLocalDate(wallTimeMs: number, clock: Clock): UTCDate {
  return new UTCDate(wallTimeMs + clock.getUtcOffsetMs(wallTimeMs));
}

/**
 * The inverse of `convertToLocalDate`. At a daylight-saving change, a repeated time means
 * its first occurrence, and a skipped time means the change itself, which keeps the order of times.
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
    ) ?? convertToWallTimeMs(addMinutes(localDate, 1), clock)
  );
}
