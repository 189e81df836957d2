import type { CancelTimer, Clock } from '../../src/platform/time';
import { ListenerSet } from './ListenerSet';
import { flushMicrotasks } from './promises';

/** A Monday. */
const DEFAULT_WALL_TIME_MS = Date.parse('2027-01-11T12:00:00Z');
const INITIAL_UPTIME_MS = 3_600_000;

interface Timer {
  deadlineMs: number;
  /** A `system` timer persists after the app's process ends. */
  owner: 'process' | 'system';
  repeatIntervalMs?: number;
  callback(): void;
}

export class FakeClock implements Clock {
  monotonicTimeMs = INITIAL_UPTIME_MS;
  bootWallTimeMs = DEFAULT_WALL_TIME_MS - INITIAL_UPTIME_MS;
  bootCount = 1;
  timeZone = 'UTC';
  /** Called when the wall time or the time zone is set. */
  readonly timeChangeListeners = new ListenerSet();
  /** Ordered by deadline, then by start. */
  private timers: Timer[] = [];
  private startedTimerCount = 0;
  private readonly offsetFormats: Record<string, Intl.DateTimeFormat> = {};

  getWallTimeMs(): number {
    return this.bootWallTimeMs + this.monotonicTimeMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  getBootCount(): number {
    return this.bootCount;
  }

  getUtcOffsetMs(wallTimeMs: number): number {
    const { timeZone } = this;
    this.offsetFormats[timeZone] ??= new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    const text = this.offsetFormats[timeZone].format(wallTimeMs);
    const [, sign = '+', hours = '0', minutes = '0'] =
      /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
    return (Number(sign + hours) * 60 + Number(sign + minutes)) * 60_000;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    return this.addTimer(delayMs, { owner: 'process', callback });
  }

  startSystemTimer(delayMs: number, callback: () => void): CancelTimer {
    return this.addTimer(delayMs, { owner: 'system', callback });
  }

  startRepeatingTimer(intervalMs: number, callback: () => void): CancelTimer {
    return this.addTimer(intervalMs, {
      owner: 'process',
      repeatIntervalMs: intervalMs,
      callback,
    });
  }

  /** Runs the timers that become due, in order. No promise callback runs meanwhile. */
  advanceTimeMs(durationMs: number): void {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    while (this.hasTimerDueBy(endTimeMs)) {
      this.runNextTimer();
    }
    this.monotonicTimeMs = endTimeMs;
  }

  /** As `advanceTimeMs`, but promise callbacks run between timers, as on a phone. */
  async advanceTimeAsync(durationMs: number): Promise<void> {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    await flushMicrotasks();
    while (this.hasTimerDueBy(endTimeMs)) {
      const previousCount = this.startedTimerCount;
      const { repeatIntervalMs } = this.runNextTimer();
      // A flush per sensor sample would make a simulated night take minutes.
      if (!repeatIntervalMs || this.startedTimerCount > previousCount) {
        await flushMicrotasks();
      }
    }
    this.monotonicTimeMs = endTimeMs;
    await flushMicrotasks();
  }

  /** Advances the time and postpones every timer by the same amount. */
  skipTimeMs(durationMs: number): void {
    this.monotonicTimeMs += durationMs;
    this.timers.forEach(timer => (timer.deadlineMs += durationMs));
  }

  setWallTimeMs(wallTimeMs: number): void {
    this.bootWallTimeMs = wallTimeMs - this.monotonicTimeMs;
    this.timeChangeListeners.emitValue();
  }

  /** `timeZone` is an IANA name, such as `Europe/Berlin`. */
  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    this.timeChangeListeners.emitValue();
  }

  getProcessTimerCount(): number {
    return this.timers.filter(timer => timer.owner === 'process').length;
  }

  releaseProcessResources(): void {
    this.timers = this.timers.filter(timer => timer.owner === 'system');
  }

  resetForBoot(downtimeMs: number): void {
    this.bootWallTimeMs = this.getWallTimeMs() + downtimeMs;
    this.monotonicTimeMs = 0;
    this.bootCount += 1;
    this.timers = [];
  }

  private addTimer(
    delayMs: number,
    options: Omit<Timer, 'deadlineMs'>,
  ): CancelTimer {
    if (!Number.isFinite(delayMs)) {
      throw new Error(`delayMs must be finite, received ${delayMs}`);
    }
    const deadlineMs = this.monotonicTimeMs + Math.max(0, delayMs);
    const timer = { ...options, deadlineMs };
    this.startedTimerCount += 1;
    this.insertTimer(timer);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  private insertTimer(timer: Timer): void {
    const index = this.timers.findIndex(
      other => other.deadlineMs > timer.deadlineMs,
    );
    this.timers.splice(index === -1 ? this.timers.length : index, 0, timer);
  }

  private hasTimerDueBy(timeMs: number): boolean {
    return this.timers.length > 0 && this.timers[0].deadlineMs <= timeMs;
  }

  private runNextTimer(): Timer {
    const [timer] = this.timers.splice(0, 1);
    this.monotonicTimeMs = timer.deadlineMs;
    if (timer.repeatIntervalMs) {
      timer.deadlineMs += timer.repeatIntervalMs;
      this.insertTimer(timer);
    }
    timer.callback();
    return timer;
  }
}
