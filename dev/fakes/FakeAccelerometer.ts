import type {
  Accelerometer,
  AccelerometerSample,
} from '../../src/platform/sensors';
import type { Unsubscribe } from '../../src/platform/system';
import type { CancelTimer } from '../../src/platform/time';
import type { FakeClock } from './FakeClock';
import type { FakeVibrator } from './FakeVibrator';
import { ListenerSet } from './ListenerSet';
import { createSample, type Movement } from './movements';

const SAMPLE_INTERVAL_MS = 20;

/** A stalled sensor delivers no samples and reports no error. */
type SensorStall = 'none' | 'untilNextSubscription' | 'permanent';

export class FakeAccelerometer implements Accelerometer {
  hasSensor = true;
  stall: SensorStall = 'none';
  movement: Movement = 'resting';
  readonly listeners = new ListenerSet<AccelerometerSample>();
  private movementStartMs = 0;
  private stopSampling: CancelTimer | null = null;

  constructor(
    private readonly clock: FakeClock,
    private readonly vibrator: FakeVibrator,
    private readonly canReceiveSamples: () => boolean,
  ) {}

  isAvailable(): boolean {
    return this.hasSensor;
  }

  subscribe(listener: (sample: AccelerometerSample) => void): Unsubscribe {
    if (this.stall === 'untilNextSubscription') {
      this.stall = 'none';
    }
    if (this.listeners.size === 0) {
      this.stopSampling = this.clock.startRepeatingTimer(
        SAMPLE_INTERVAL_MS,
        () => this.deliverSample(),
      );
    }
    const removeListener = this.listeners.addListener(listener);
    return () => {
      removeListener();
      if (this.listeners.size === 0) {
        this.stopSampling?.();
      }
    };
  }

  /** The phone keeps moving in the hand until `putPhoneDown`. */
  liftPhone(): void {
    this.setMovement('lifted');
  }

  putPhoneDown(): void {
    this.setMovement('resting');
  }

  startWalking(): void {
    this.setMovement('walking');
  }

  releaseProcessResources(): void {
    this.listeners.removeAllListeners();
  }

  resetForBoot(): void {
    this.movementStartMs = 0;
  }

  private setMovement(movement: Movement): void {
    this.movement = movement;
    this.movementStartMs = this.clock.getMonotonicTimeMs();
  }

  private deliverSample(): void {
    if (!this.hasSensor || this.stall !== 'none' || !this.canReceiveSamples()) {
      return;
    }
    const timestampMs = this.clock.getMonotonicTimeMs();
    this.listeners.emitValue(
      createSample({
        timestampMs,
        movement: this.movement,
        elapsedMs: timestampMs - this.movementStartMs,
        isVibrating: this.vibrator.isVibrating,
      }),
    );
  }
}
