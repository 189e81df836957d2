import type { Vibrator } from '../../src/platform/device';
import type { CancelTimer, Clock } from '../../src/platform/time';

export class FakeVibrator implements Vibrator {
  behavior: 'succeed' | 'fail' = 'succeed';
  isVibrating = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  startVibration(durationMs: number): void {
    if (this.behavior === 'fail') {
      throw new Error('The vibrator service is unavailable');
    }
    this.cancelVibration();
    this.isVibrating = true;
    this.cancelTimer = this.clock.startTimer(durationMs, () =>
      this.cancelVibration(),
    );
  }

  cancelVibration(): void {
    this.cancelTimer?.();
    this.isVibrating = false;
  }

  releaseProcessResources(): void {
    this.cancelVibration();
  }
}
