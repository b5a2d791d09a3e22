import * as NativeNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { LocalNotification, NotificationPermission, Notifications } from '@/dependencies/Notifications';

const CHANNEL_ID = 'reminders';

function toPermission(status: NativeNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor a notification until the app has a channel. */
async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await NativeNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Study reminders',
      importance: NativeNotifications.AndroidImportance.DEFAULT,
    });
  }
}

export class ExpoNotifications implements Notifications {
  async getPermission(): Promise<NotificationPermission> {
    return toPermission(await NativeNotifications.getPermissionsAsync());
  }

  async requestPermission(): Promise<NotificationPermission> {
    await ensureAndroidChannel();
    return toPermission(await NativeNotifications.requestPermissionsAsync());
  }

  async scheduleNotification({ id, title, body, date, route }: LocalNotification): Promise<void> {
    await ensureAndroidChannel();
    await NativeNotifications.scheduleNotificationAsync({
      identifier: id,
      // Without `sound`, iOS neither plays a tone nor vibrates.
      content: { title, body, sound: true, data: { route } },
      trigger: { type: NativeNotifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }

  cancelAllNotifications(): Promise<void> {
    return NativeNotifications.cancelAllScheduledNotificationsAsync();
  }

  addTapListener(listener: (route: string) => void): () => void {
    function handleResponse(response: NativeNotifications.NotificationResponse | null): void {
      const route = response?.notification.request.content.data?.route;
      if (typeof route === 'string') {
        NativeNotifications.clearLastNotificationResponse();
        listener(route);
      }
    }

    handleResponse(NativeNotifications.getLastNotificationResponse());
    const subscription = NativeNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }

  openSettings(): Promise<void> {
    return Linking.openSettings();
  }
}
