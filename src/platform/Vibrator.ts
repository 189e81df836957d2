/** Vibration with alarm usage, which Android also allows in the background. */
export interface Vibrator {
  startVibration(durationMs: number): void;
  cancelVibration(): void;
}
