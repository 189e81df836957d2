/** AlarmManager alarms. Each starts the service, also in a dead process; a reboot clears them. */
export interface SystemAlarms {
  setScheduleAlarm(wallTimeMs: number): void;
  cancelScheduleAlarm(): void;
  setWatchdogAlarm(delayMs: number): void;
  cancelWatchdogAlarm(): void;
}
