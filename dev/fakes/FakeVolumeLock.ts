import type { VolumeLock } from '../../src/platform/audio';

const MIN_VOLUME_INDEX = 1;
export const DEFAULT_VOLUME_INDEX = 4;
export const MAX_VOLUME_INDEX = 7;

export class FakeVolumeLock implements VolumeLock {
  volumeIndex = DEFAULT_VOLUME_INDEX;
  isLocked = false;

  get hasAudioFocus(): boolean {
    return this.isLocked;
  }

  getAlarmVolume(): number {
    return this.volumeIndex;
  }

  /** While the lock is held, it reverts every change. */
  setAlarmVolume(volumeIndex: number): void {
    const minimumIndex = this.isLocked ? MAX_VOLUME_INDEX : MIN_VOLUME_INDEX;
    this.volumeIndex = Math.min(
      MAX_VOLUME_INDEX,
      Math.max(minimumIndex, volumeIndex),
    );
  }

  acquireLock(): void {
    this.isLocked = true;
    this.volumeIndex = MAX_VOLUME_INDEX;
  }

  releaseLock(): void {
    this.isLocked = false;
  }

  releaseProcessResources(): void {
    this.releaseLock();
  }
}
