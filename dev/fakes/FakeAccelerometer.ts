import type {
  Accelerometer,
  AccelerometerSample,
} from '../../src/platform/sensors';
import type { Unsubscribe } from '../../src/platform/system';
import type { CancelTimer } from '../../src/platform/time';
import type { FakeClock } from './FakeClock';
import type { FakeVibrator } from './FakeVibrator';
import { ListenerSet } from './ListenerSet';
import { createSample, KNOCK_DURATION_MS, type Movement } from './movements';

const SAMPLE_INTERVAL_MS = 20;

/** A stalled sensor reports no error. It delivers no samples, or ones with one timestamp. */
type SensorStall =
  'none' | 'untilNextSubscription' | 'permanent' | 'constantTimestamp';

export class FakeAccelerometer implements Accelerometer {
  hasSensor = true;
  stall: SensorStall = 'none';
  readonly listeners = new ListenerSet<AccelerometerSample>();
  private startedMovement: Movement = 'resting';
  private movementStartMs = 0;
  private layDownDurationMs = 0;
  private knockTimeMs = -Infinity;
  private sensorTimeMs = 0;
  private stopSampling: CancelTimer | null = null;

  constructor(
    private readonly clock: FakeClock,
    private readonly vibrator: FakeVibrator,
    private readonly canReceiveSamples: () => boolean,
  ) {}

  get movement(): Movement {
    const hasLanded =
      this.startedMovement === 'layingDown' &&
      this.clock.getMonotonicTimeMs() - this.movementStartMs >=
        this.layDownDurationMs;
    return hasLanded ? 'resting' : this.startedMovement;
  }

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

  /** Walks off with the phone held flat, too gently for the motion trigger. */
  carryLevel(): void {
    this.setMovement('carriedLevel');
  }

  /** Tilts the phone from 50° to flat, where it rests after `durationMs`. */
  layPhoneDown(durationMs: number): void {
    this.layDownDurationMs = durationMs;
    this.setMovement('layingDown');
  }

  /** The phone lies in a moving vehicle until `putPhoneDown`. */
  startRide(): void {
    this.setMovement('riding');
  }

  knockSurface(): void {
    this.knockTimeMs = this.clock.getMonotonicTimeMs();
  }

  releaseProcessResources(): void {
    this.listeners.removeAllListeners();
  }

  resetForBoot(): void {
    this.movementStartMs = 0;
    this.layDownDurationMs = 0;
    this.knockTimeMs = -Infinity;
  }

  private setMovement(movement: Movement): void {
    this.startedMovement = movement;
    this.movementStartMs = this.clock.getMonotonicTimeMs();
  }

  private deliverSample(): void {
    const isSending =
      this.stall === 'none' || this.stall === 'constantTimestamp';
    if (!this.hasSensor || !isSending || !this.canReceiveSamples()) {
      return;
    }
    const timestampMs = this.clock.getMonotonicTimeMs();
    const knockElapsedMs = timestampMs - this.knockTimeMs;
    const sample = createSample({
      timestampMs,
      movement: this.movement,
      elapsedMs: timestampMs - this.movementStartMs,
      layDownDurationMs: this.layDownDurationMs,
      knockElapsedMs:
        knockElapsedMs < KNOCK_DURATION_MS ? knockElapsedMs : null,
      isVibrating: this.vibrator.isVibrating,
    });
    if (this.stall === 'none') {
      this.sensorTimeMs = timestampMs;
    }
    sample.timestampMs = this.sensorTimeMs;
    this.listeners.emitValue(sample);
  }
}
