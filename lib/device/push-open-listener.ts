import {
  addNotificationResponseReceivedListener,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import type { PushService } from '@/domain/notifications/push';
import { parsePushMessage } from '@/lib/device/push-message';
import { loadValue, saveValue } from '@/lib/storage/versioned-storage';

const HANDLED_IDS_KEY = 'push/handledResponseIds';
const MAX_STORED_ID_COUNT = 50;

/**
 * Delivers each tap once. The tap that starts the app can arrive both as the last response and as
 * an event, and Android repeats it when it restores the activity after ending the process.
 */
export function createPushOpenListener(): PushService['onOpen'] {
  const handledIdsPromise = loadValue<string[]>(HANDLED_IDS_KEY).then((ids) => ids ?? []);

  return (handler) => {
    let isSubscribed = true;

    async function handleResponse({ notification }: NotificationResponse): Promise<void> {
      const handledIds = await handledIdsPromise;
      const message = parsePushMessage(notification);
      // Pushes that replace one another in the tray share an identifier.
      const responseId = `${notification.request.identifier}:${notification.date}`;

      if (!isSubscribed || !message || handledIds.includes(responseId)) {
        return;
      }

      handledIds.push(responseId);
      handler(message);

      await saveValue(HANDLED_IDS_KEY, handledIds.slice(-MAX_STORED_ID_COUNT));
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = getLastNotificationResponse();

    if (lastResponse) {
      void handleResponse(lastResponse);
    }

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
