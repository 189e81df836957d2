import type { FakePhone } from '../fakes/FakePhone';

const STORAGE_KEY = 'stayput-preview-phone';

/** What a real phone keeps when the app's process ends. Injected faults are left out. */
const PERSISTED_FIELDS = {
  alarmService: ['snapshot', 'isInLockedBoot'],
  billing: ['purchase'],
  biometrics: ['isEnrolled'],
  clock: ['monotonicTimeMs', 'bootWallTimeMs', 'bootCount', 'timeZone'],
  deviceInfo: [
    'manufacturer',
    'regionCode',
    'is24HourClock',
    'appUpdateTimeMs',
  ],
  deviceMonitor: ['state', 'isExtendUnlockActive'],
  fileStorage: ['files'],
  proximitySensor: ['hardware', 'isCovered'],
  storage: ['values'],
  systemSettings: ['requirements'],
  volumeLock: ['volumeIndex'],
} satisfies { [Name in keyof FakePhone]?: (keyof FakePhone[Name])[] };

type FakeName = keyof typeof PERSISTED_FIELDS;
const FAKE_NAMES = Object.keys(PERSISTED_FIELDS) as FakeName[];

interface SavedPhone {
  savedAtMs: number;
  fakes: Partial<Record<FakeName, object>>;
}

export function savePhone(phone: FakePhone, storage: Storage): void {
  const savedPhone: SavedPhone = { savedAtMs: Date.now(), fakes: {} };
  for (const name of FAKE_NAMES) {
    savedPhone.fakes[name] = Object.fromEntries(
      PERSISTED_FIELDS[name].map(field => [
        field,
        Reflect.get(phone[name], field),
      ]),
    );
  }
  storage.setItem(STORAGE_KEY, JSON.stringify(savedPhone));
}

export function deleteSavedPhone(storage: Storage): void {
  storage.removeItem(STORAGE_KEY);
}

/** Also advances the clock by the time for which the page was closed. */
export function restorePhone(phone: FakePhone, storage: Storage): void {
  const json = storage.getItem(STORAGE_KEY);
  if (json === null) {
    return;
  }
  const { savedAtMs, fakes }: SavedPhone = JSON.parse(json);
  FAKE_NAMES.forEach(name => Object.assign(phone[name], fakes[name]));
  phone.clock.advanceTimeMs(Math.max(0, Date.now() - savedAtMs));
}
