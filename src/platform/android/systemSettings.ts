import type * as Notifee from '@notifee/react-native';
import type { Permission, PermissionsAndroid } from 'react-native';
import type { RuntimePermission, SystemSettings } from '../system';
import type { Spec } from './specs/NativeSystemSettings';

/** The channel of the full-screen intent in AlarmNotification.kt. */
const ALARM_CHANNEL_ID = 'alarm';

const ANDROID_PERMISSIONS: Record<RuntimePermission, Permission> = {
  notifications: 'android.permission.POST_NOTIFICATIONS',
  camera: 'android.permission.CAMERA',
  phoneCalls: 'android.permission.CALL_PHONE',
};

export function createAndroidSystemSettings(
  nativeSettings: Spec,
  loadNotifee: () => typeof Notifee,
  permissions: Pick<typeof PermissionsAndroid, 'check' | 'request'>,
): SystemSettings {
  async function areAppNotificationsEnabled(): Promise<boolean> {
    const { default: notifee, AuthorizationStatus } = loadNotifee();
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  }

  /** Finds a channel that is off, or too low in importance to launch its full-screen intent. */
  async function findRestrictedChannelId(): Promise<string | undefined> {
    const { default: notifee, AndroidImportance } = loadNotifee();
    const channels = await notifee.getChannels();
    return channels.find(
      ({ id, blocked, importance = AndroidImportance.NONE }) =>
        blocked ||
        (id === ALARM_CHANNEL_ID && importance < AndroidImportance.HIGH),
    )?.id;
  }

  async function canShowNotifications(): Promise<boolean> {
    return (
      (await areAppNotificationsEnabled()) &&
      (await findRestrictedChannelId()) === undefined
    );
  }

  async function canScheduleExactAlarms(): Promise<boolean> {
    const { default: notifee, AndroidNotificationSetting } = loadNotifee();
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  }

  async function openNotificationPage(): Promise<void> {
    // A channel's page is read-only while the app's notifications are off.
    const channelId = (await areAppNotificationsEnabled())
      ? await findRestrictedChannelId()
      : undefined;
    await loadNotifee().default.openNotificationSettings(channelId);
  }

  return {
    async getStatus() {
      const [
        nativeStatus,
        notifications,
        exactAlarms,
        isBatteryOptimized,
        camera,
        phoneCalls,
      ] = await Promise.all([
        nativeSettings.getStatus(),
        canShowNotifications(),
        canScheduleExactAlarms(),
        loadNotifee().default.isBatteryOptimizationEnabled(),
        permissions.check(ANDROID_PERMISSIONS.camera),
        permissions.check(ANDROID_PERMISSIONS.phoneCalls),
      ]);
      return {
        ...nativeStatus,
        notifications,
        exactAlarms,
        batteryExemption: !isBatteryOptimized,
        camera,
        phoneCalls,
      };
    },

    async requestPermission(permission) {
      const result = await permissions.request(ANDROID_PERMISSIONS[permission]);
      if (result === 'denied') {
        return 'denied';
      }
      // POST_NOTIFICATIONS does not exist before Android 13, and ignores channels.
      const isGranted =
        permission === 'notifications'
          ? await canShowNotifications()
          : result === 'granted';
      return isGranted ? 'granted' : 'blocked';
    },

    openPage(target) {
      switch (target) {
        case 'notifications':
          return openNotificationPage();
        case 'exactAlarms':
          return loadNotifee().default.openAlarmPermissionSettings();
        case 'camera':
        case 'phoneCalls':
          return nativeSettings.openPage('appInfo');
        default:
          return nativeSettings.openPage(target);
      }
    },

    confirmScreenLock: (title, message) =>
      nativeSettings.confirmScreenLock(title, message),
  };
}
