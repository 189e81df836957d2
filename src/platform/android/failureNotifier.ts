import type * as Notifee from '@notifee/react-native';
import type { FailureNotifier } from '../alarmService';

const CHANNEL_ID = 'arming_failure';
const NOTIFICATION_ID = 'arming_failure';

export function createAndroidFailureNotifier(
  loadNotifee: () => typeof Notifee,
): FailureNotifier {
  return {
    async showNotification({ channelName, title, body }) {
      const {
        default: notifee,
        AndroidImportance,
        AndroidStyle,
        AndroidVisibility,
      } = loadNotifee();
      // Notifee warns about every background delivery that has no handler.
      notifee.onBackgroundEvent(async () => {});
      // For an existing channel, this only updates the translated name.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_shield',
          style: { type: AndroidStyle.BIGTEXT, text: body },
          visibility: AndroidVisibility.PUBLIC,
          // The ID "default" opens the launcher activity.
          pressAction: { id: 'default' },
        },
      });
    },

    cancelNotification: () =>
      loadNotifee().default.cancelDisplayedNotification(NOTIFICATION_ID),
  };
}
