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
