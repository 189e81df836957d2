import type * as Notifee from '@notifee/react-native';
import { createAndroidSystemSettings } from './systemSettings';

const NOTIFEE_ENUMS = {
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
  AndroidImportance: { NONE: 0, DEFAULT: 3, HIGH: 4 },
};
const { AuthorizationStatus, AndroidNotificationSetting, AndroidImportance } =
  NOTIFEE_ENUMS;

function createFixture({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
  statusImportance = AndroidImportance.DEFAULT,
  alarmImportance = AndroidImportance.HIGH,
  isBatteryOptimized = false,
  deniedPermission = '',
  overlay = true,
  promptResult = 'granted',
} = {}) {
  const notifee = {
    getNotificationSettings: async () => ({
      authorizationStatus,
      android: { alarm },
    }),
    getChannels: async () =>
      Object.entries({ status: statusImportance, alarm: alarmImportance }).map(
        ([id, importance]) => ({
          id,
          importance,
          blocked: importance === AndroidImportance.NONE,
        }),
      ),
    isBatteryOptimizationEnabled: async () => isBatteryOptimized,
    openNotificationSettings: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
  };
  const nativeSettings = {
    getStatus: jest.fn().mockResolvedValue({ overlay }),
    openPage: jest.fn(),
    confirmScreenLock: jest.fn(),
  };
  const settings = createAndroidSystemSettings(
    nativeSettings,
    () => ({ default: notifee, ...NOTIFEE_ENUMS }) as unknown as typeof Notifee,
    {
      check: async permission => permission !== deniedPermission,
      request: jest.fn().mockResolvedValue(promptResult),
    },
  );
  return { settings, notifee, nativeSettings };
}

describe('getStatus', () => {
  it.each([
    ['notifications', { authorizationStatus: AuthorizationStatus.DENIED }],
    ['notifications', { statusImportance: AndroidImportance.NONE }],
    ['notifications', { alarmImportance: AndroidImportance.DEFAULT }],
    ['exactAlarms', { alarm: AndroidNotificationSetting.DISABLED }],
    ['batteryExemption', { isBatteryOptimized: true }],
    ['camera', { deniedPermission: 'android.permission.CAMERA' }],
    ['phoneCalls', { deniedPermission: 'android.permission.CALL_PHONE' }],
    ['overlay', { overlay: false }],
  ])('reports only %s as unmet for %j', async (requirement, options) => {
    const status = await createFixture(options).settings.getStatus();
    const unmetEntries = Object.entries(status).filter(([, isMet]) => !isMet);
    expect(unmetEntries).toEqual([[requirement, false]]);
  });
});

describe('requestPermission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('maps the prompt result %s to %s', async (promptResult, expected) => {
    const { settings } = createFixture({ promptResult });
    expect(await settings.requestPermission('camera')).toBe(expected);
  });

  it('resolves granted for enabled notifications before Android 13', async () => {
    const { settings } = createFixture({ promptResult: 'never_ask_again' });
    expect(await settings.requestPermission('notifications')).toBe('granted');
  });

  it('resolves blocked for notifications when a channel is off', async () => {
    const { settings } = createFixture({
      alarmImportance: AndroidImportance.NONE,
    });
    expect(await settings.requestPermission('notifications')).toBe('blocked');
  });
});

describe('openPage', () => {
  it('opens the page of a restricted channel', async () => {
    const { settings, notifee } = createFixture({
      alarmImportance: AndroidImportance.DEFAULT,
    });
    await settings.openPage('notifications');
    expect(notifee.openNotificationSettings).toHaveBeenCalledWith('alarm');
  });

  it('opens the notification page of the app when all notifications are off', async () => {
    const { settings, notifee } = createFixture({
      authorizationStatus: AuthorizationStatus.DENIED,
      alarmImportance: AndroidImportance.NONE,
    });
    await settings.openPage('notifications');
    expect(notifee.openNotificationSettings).toHaveBeenCalledWith(undefined);
  });

  it('opens the exact-alarm page through Notifee', async () => {
    const { settings, notifee } = createFixture();
    await settings.openPage('exactAlarms');
    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
  });

  it.each([
    ['appInfo', 'camera'],
    ['appInfo', 'phoneCalls'],
    ['overlay', 'overlay'],
  ] as const)('opens the native page %s for %s', async (page, target) => {
    const { settings, nativeSettings } = createFixture();
    await settings.openPage(target);
    expect(nativeSettings.openPage).toHaveBeenCalledWith(page);
  });
});

it.each([true, false])(
  'resolves confirmScreenLock with the native result %s',
  async isConfirmed => {
    const { settings, nativeSettings } = createFixture();
    nativeSettings.confirmScreenLock.mockResolvedValue(isConfirmed);
    expect(await settings.confirmScreenLock('Title', 'Message')).toBe(
      isConfirmed,
    );
  },
);
