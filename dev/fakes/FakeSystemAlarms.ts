import type { CancelTimer, SystemAlarms } from '../../src/platform/time';
import type { FakeClock } from './FakeClock';

export class FakeSystemAlarms implements SystemAlarms {
  /** Wall time. */
  scheduleAlarmMs: number | null = null;
  /** Monotonic time. */
  watchdogAlarmMs: number | null = null;
  private cancelScheduleTimer: CancelTimer | null = null;
  private cancelWatchdogTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: FakeClock,
    private readonly onAlarm: () => void,
  ) {
    clock.timeChangeListeners.addListener(() => {
      if (this.scheduleAlarmMs !== null) {
        this.setScheduleAlarm(this.scheduleAlarmMs);
      }
    });
  }

  setScheduleAlarm(wallTimeMs: number): void {
    this.cancelScheduleAlarm();
    this.scheduleAlarmMs = wallTimeMs;
    const delayMs = wallTimeMs - this.clock.getWallTimeMs();
    this.cancelScheduleTimer = this.clock.startSystemTimer(delayMs, () => {
      this.scheduleAlarmMs = null;
      this.onAlarm();
    });
  }

  cancelScheduleAlarm(): void {
    this.cancelScheduleTimer?.();
    this.scheduleAlarmMs = null;
  }

  setWatchdogAlarm(delayMs: number): void {
    this.cancelWatchdogAlarm();
    this.watchdogAlarmMs = this.clock.getMonotonicTimeMs() + delayMs;
    this.cancelWatchdogTimer = this.clock.startSystemTimer(delayMs, () => {
      this.watchdogAlarmMs = null;
      this.onAlarm();
    });
  }

  cancelWatchdogAlarm(): void {
    this.cancelWatchdogTimer?.();
    this.watchdogAlarmMs = null;
  }

  resetForBoot(): void {
    this.cancelScheduleAlarm();
    this.cancelWatchdogAlarm();
  }
}
