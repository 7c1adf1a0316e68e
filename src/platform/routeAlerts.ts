import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Notifications from 'expo-notifications';

import type { RouteAlerts } from '@/shared/services';

const CHANNEL_ID = 'off-route';
const NOTIFICATION_ID = 'off-route';
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export const routeAlerts: RouteAlerts = {
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Off-route alerts',
      importance: Notifications.AndroidImportance.HIGH,
      vibrationPattern: [0, 600, 250, 600, 250, 600],
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  // The haptic needs no permission, but the system drops it in the background.
  async showAlert(alert) {
    // Without a handler, the notification is dropped in the foreground, on any screen.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    await Promise.all([
      notificationAsync(NotificationFeedbackType.Error),
      Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { ...alert, sound: true, interruptionLevel: 'timeSensitive' },
        trigger: { channelId: CHANNEL_ID },
      }),
    ]);
  },
  dismissAlert: () => Notifications.dismissNotificationAsync(NOTIFICATION_ID),
};
