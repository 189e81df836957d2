import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createUnsettledPromise } from './promises';

type ServiceName = Exclude<keyof PlatformServices, 'TimePicker'>;

/**
 * One run of the app's process. JavaScript cannot be stopped from outside, so
 * `terminate` disconnects it: its promises never settle, and code that was
 * already queued reaches a separate phone that nothing observes.
 */
export class FakeProcess {
  readonly platformServices: PlatformServices;
  private isTerminated = false;
  private detachedPhone: PlatformServices | null = null;

  constructor(
    private readonly phone: PlatformServices,
    private readonly createDetachedPhone: () => PlatformServices,
  ) {
    this.platformServices = {
      accelerometer: this.createProxy('accelerometer'),
      alarmService: this.createProxy('alarmService'),
      appVisibility: this.createProxy('appVisibility'),
      backButton: this.createProxy('backButton'),
      billing: this.createProxy('billing'),
      biometrics: this.createProxy('biometrics'),
      clock: this.createProxy('clock'),
      deviceInfo: this.createProxy('deviceInfo'),
      deviceMonitor: this.createProxy('deviceMonitor'),
      dialer: this.createProxy('dialer'),
      errorLog: this.createProxy('errorLog'),
      externalApps: this.createProxy('externalApps'),
      failureNotifier: this.createProxy('failureNotifier'),
      fileStorage: this.createProxy('fileStorage'),
      frontCamera: this.createProxy('frontCamera'),
      mediaPicker: this.createProxy('mediaPicker'),
      proximitySensor: this.createProxy('proximitySensor'),
      soundPlayer: this.createProxy('soundPlayer'),
      speech: this.createProxy('speech'),
      storage: this.createProxy('storage'),
      systemAlarms: this.createProxy('systemAlarms'),
      systemSettings: this.createProxy('systemSettings'),
      torch: this.createProxy('torch'),
      vibrator: this.createProxy('vibrator'),
      volumeLock: this.createProxy('volumeLock'),
      TimePicker: phone.TimePicker,
    };
  }

  terminate(): void {
    this.isTerminated = true;
  }

  private getConnectedPhone(): PlatformServices {
    if (this.isTerminated) {
      this.detachedPhone ??= this.createDetachedPhone();
    }
    return this.detachedPhone ?? this.phone;
  }

  private createProxy<Name extends ServiceName>(
    serviceName: Name,
  ): PlatformServices[Name] {
    // Cached, because React hooks compare methods by identity.
    const methods: Record<PropertyKey, unknown> = Object.create(null);
    return new Proxy(this.phone[serviceName], {
      get: (service, key) => {
        const member: unknown = Reflect.get(service, key);
        if (typeof member !== 'function') {
          return member;
        }
        methods[key] ??= (...args: unknown[]): unknown =>
          this.callMethod(serviceName, key, args);
        return methods[key];
      },
    });
  }

  private callMethod(
    serviceName: ServiceName,
    methodName: PropertyKey,
    args: unknown[],
  ): unknown {
    const service = this.getConnectedPhone()[serviceName];
    const result: unknown = Reflect.get(service, methodName).apply(
      service,
      args,
    );
    return result instanceof Promise
      ? result.finally(() => this.isTerminated && createUnsettledPromise())
      : result;
  }
}
