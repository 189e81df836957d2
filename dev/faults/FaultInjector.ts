import type { ArmState } from '../../src/store/schemas/armState';
import type { FakePhone } from '../fakes/FakePhone';

/** A shorter timer is not skewed, so that a timer started again for the remainder advances time. */
const MIN_SKEWED_DELAY_MS = 10;

/** The faults that lie between the calls of a fake: timing, delivery order and crashes. */
export class FaultInjector {
  /** The process dies instead of performing the write that follows this many more writes. */
  writeCountUntilCrash = Infinity;
  /** True once a process has died with a record that only its memory held. */
  hasLostWrites = false;
  /** Photos whose process died after saving the file and before recording it. */
  readonly unrecordedFilePaths = new Set<string>();
  private readonly recordedFilePaths = new Set<string>();
  private readonly unsavedKeys = new Set<string>();

  constructor(private readonly phone: FakePhone) {}

  /** `onArmState` receives each arm state that a process reads, or tries to write without crashing. */
  interceptStorage(onArmState?: (armState: ArmState) => void): void {
    const { storage } = this.phone;
    const reportRecord = (key: string, value: string | undefined): void => {
      if (key === 'armState' && value !== undefined) {
        onArmState?.(JSON.parse(value).data);
      }
    };
    storage.getString = key => {
      reportRecord(key, storage.values[key]);
      return storage.values[key];
    };
    const setString = storage.setString.bind(storage);
    storage.setString = (key, value): void => {
      if (this.writeCountUntilCrash === 0) {
        this.crashBeforeWrite();
        return;
      }
      this.writeCountUntilCrash -= 1;
      reportRecord(key, value);
      this.unsavedKeys.add(key);
      setString(key, value);
      this.unsavedKeys.delete(key);
      this.phone.fileStorage
        .listFilePaths()
        .filter(filePath => value.includes(filePath))
        .forEach(filePath => this.recordedFilePaths.add(filePath));
    };
  }

  /** A negative `skewMs` makes timers fire early. */
  skewTimers(skewMs: number): void {
    const { clock } = this.phone;
    const startTimer = clock.startTimer.bind(clock);
    clock.startTimer = (delayMs, callback) =>
      startTimer(
        delayMs < MIN_SKEWED_DELAY_MS ? delayMs : delayMs + skewMs,
        callback,
      );
  }

  /** As React Native does: each listener's call is queued, and unsubscribing does not cancel it. */
  queueDeviceEvents(): void {
    const { deviceMonitor } = this.phone;
    const subscribe = deviceMonitor.subscribe.bind(deviceMonitor);
    deviceMonitor.subscribe = listener =>
      subscribe(device => Promise.resolve(device).then(listener));
  }

  /** Returns a function that makes the device state readable again. */
  failDeviceReads(): () => void {
    const { deviceMonitor } = this.phone;
    const { getState } = deviceMonitor;
    deviceMonitor.getState = () => {
      throw new Error('DeadObjectException');
    };
    return () => {
      deviceMonitor.getState = getState;
    };
  }

  refuseAccelerometer(): void {
    this.phone.accelerometer.subscribe = () => {
      throw new Error('The sensor service is unavailable');
    };
  }

  handleProcessEnd(): void {
    this.hasLostWrites ||= this.unsavedKeys.size > 0;
  }

  private crashBeforeWrite(): void {
    this.writeCountUntilCrash = Infinity;
    for (const filePath of this.phone.fileStorage.listFilePaths()) {
      if (!this.recordedFilePaths.has(filePath)) {
        this.unrecordedFilePaths.add(filePath);
      }
    }
    this.phone.terminateProcess();
  }
}
