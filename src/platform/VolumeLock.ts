export interface VolumeLock {
  /** The alarm stream's volume index. */
  getAlarmVolume(): number;
  setAlarmVolume(volumeIndex: number): void;
  /** Requests transient audio focus and holds the alarm stream at its maximum. */
  acquireLock(): void;
  /** Abandons audio focus and leaves the volume as it is. */
  releaseLock(): void;
}
