import { randomBytes } from 'node:crypto';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import type { FakePhone } from '../../dev/fakes/FakePhone';
import { ListenerSet } from '../../dev/fakes/ListenerSet';

interface NativeEvents {
  /** Sends an event to JavaScript, as Java's `RCTDeviceEventEmitter` does. */
  emitDeviceEvent(eventName: string, payload: object): void;
  onSoundPlay(fileName: string): void;
}

/** Any method that `methods` omits does nothing. */
function createStandIn(methods: object = {}): object {
  return new Proxy(methods, {
    get: (target, name) => Reflect.get(target, name) ?? ((): void => {}),
  });
}

function createAppModules(phone: FakePhone): Record<string, object> {
  const { alarmService, clock, deviceMonitor, systemSettings } = phone;
  const timerListeners = new ListenerSet<number>();
  return {
    StayPutAlarmService: {
      applySnapshot: (json: string) =>
        alarmService.applySnapshot(JSON.parse(json)),
      takeArmRequestAgeMs: () => (alarmService.takeArmRequest() ? 0 : null),
    },
    StayPutBilling: {},
    StayPutClock: {
      getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),
      getBootCount: () => clock.getBootCount(),
      getUtcOffsetMs: () => 0,
      // The adapter ignores the expiry of a timer that it has canceled.
      startTimer: (timerId: number, delayMs: number) =>
        clock.startTimer(delayMs, () => timerListeners.emitValue(timerId)),
      onTimerExpired: (listener: (timerId: number) => void) =>
        timerListeners.addListener(listener),
    },
    StayPutDeviceInfo: { getNoBackupDirectory: () => '/no_backup' },
    StayPutDeviceMonitor: {
      getState: () => ({ ...deviceMonitor.getState(), audioOutputs: [] }),
      onStateChange: () => createStandIn(),
    },
    StayPutDialer: {},
    StayPutProximitySensor: {},
    StayPutRingtonePicker: {},
    StayPutSystemAlarms: {},
    StayPutSystemSettings: { getStatus: () => systemSettings.getStatus() },
    StayPutVibrator: {},
    StayPutVolumeLock: { getAlarmVolume: () => 1 },
  };
}

function createLibraryModules(
  phone: FakePhone,
  { emitDeviceEvent, onSoundPlay }: NativeEvents,
): Record<string, object> {
  const fileNamesByKey = new Map<number, string>();
  let stopSamples = (): void => {};
  return {
    NotifeeApiModule: {
      getNotificationSettings: async () => ({
        authorizationStatus: 1,
        android: { alarm: 1 },
      }),
      getChannels: async () => [],
    },
    RNDeviceInfo: {
      hasSystemFeatureSync: () => true,
      getLastUpdateTimeSync: () => 0,
      getSystemManufacturerSync: () => 'Google',
    },
    RNGetRandomValues: {
      getRandomBase64: (byteLength: number) =>
        randomBytes(byteLength).toString('base64'),
    },
    RNLocalize: { getLocales: () => [{ languageTag: 'en-US' }] },
    RNSensorsAccelerometer: {
      isAvailable: async () => true,
      startUpdates() {
        stopSamples = phone.accelerometer.subscribe(
          ({ timestampMs, x, y, z }) =>
            emitDeviceEvent('RNSensorsAccelerometer', {
              timestamp: timestampMs,
              x,
              y,
              z,
            }),
        );
      },
      stopUpdates: () => stopSamples(),
    },
    RNSound: {
      prepare(
        fileName: string,
        key: number,
        _options: object,
        callback: (error: null, props: object) => void,
      ) {
        fileNamesByKey.set(key, fileName);
        phone.clock.startTimer(0, () => callback(null, { duration: 1 }));
      },
      play: (key: number) => onSoundPlay(String(fileNamesByKey.get(key))),
    },
    Torch: {
      switchState: (_isOn: boolean, onSuccess: () => void) => onSuccess(),
    },
  };
}

const REACT_NATIVE_MODULES = {
  AppState: { getConstants: () => ({ initialAppState: 'background' }) },
  NativeMicrotasksCxx: { queueMicrotask },
  NativeReactNativeFeatureFlagsCxx: {},
  PermissionsAndroid: { checkPermission: async () => true },
  PlatformConstants: { getConstants: () => ({ Version: 36 }) },
};

/** The globals through which a bundle reaches native code, backed by the hardware of `phone`. */
export function createNativeGlobals(
  phone: FakePhone,
  events: NativeEvents,
): object {
  const modules = {
    ...REACT_NATIVE_MODULES,
    ...createAppModules(phone),
    ...createLibraryModules(phone, events),
  };
  const mmkv = createStandIn({
    getString: (key: string) => phone.storage.getString(key),
    set: (key: string, value: string) => phone.storage.setString(key, value),
    getAllKeys: () => Object.keys(phone.storage.values),
  });
  return {
    nativeModuleProxy: Object.fromEntries(
      Object.entries(modules).map(([name, methods]) => [
        name,
        createStandIn(methods),
      ]),
    ),
    NitroModulesProxy: createStandIn({
      version: nitroVersion,
      createHybridObject: () => createStandIn({ createMMKV: () => mmkv }),
    }),
    // Nitro loads Worklets, which keys a WeakMap by the result of each call.
    __workletsModuleProxy: new Proxy({}, { get: () => () => ({}) }),
  };
}
