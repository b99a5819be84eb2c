import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushService } from '@/domain/notifications/push';
import { parsePushMessage } from '@/lib/device/push-message';
import { createPushOpenListener } from '@/lib/device/push-open-listener';
import { createPushTokenManager } from '@/lib/device/push-token';
import type { Connectivity } from '@/lib/services';

/** Must equal `defaultChannel` in app.config.ts. */
const CHANNEL_ID = 'default';

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Paraf',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  // On Android a request pauses the activity even if the permission is already granted.
  if ((await Notifications.getPermissionsAsync()).status === 'granted') {
    return true;
  }

  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted';
}

export function createPushService(connectivity: Connectivity): PushService {
  const tokenManager = createPushTokenManager(connectivity);

  // In the foreground the app shows its own toast.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      const isGranted = await requestPermission();
      return isGranted ? tokenManager.getToken() : null;
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const message = parsePushMessage(notification);

        if (message) {
          handler(message);
        }
      });

      return () => subscription.remove();
    },

    onOpen: createPushOpenListener(),

    async unregister() {
      await Promise.all([
        tokenManager.invalidateToken(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },

    async isPermissionDenied() {
      const { status } = await Notifications.getPermissionsAsync();
      return status === 'denied';
    },
  };
}
