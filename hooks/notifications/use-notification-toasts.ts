import { usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { useCurrentUser } from '@/contexts/session-context';
import type { PushHandler, PushMessage } from '@/domain/notifications/push';
import { useVisibleThreadId } from '@/hooks/chat/use-visible-thread-id';
import { showToast } from '@/lib/feedback';
import { buildPushMessage } from '@/lib/notifications/build-push-message';
import {
  DeliveryDeduplicator,
  type DeliveryChannel,
} from '@/lib/notifications/delivery-deduplicator';
import { addNewNotificationListener } from '@/lib/notifications/new-notification-listener';
import { getRecordRoute } from '@/lib/notifications/record-route';

/**
 * Shows one toast for each new notification. Firestore delivers it when push permission is denied,
 * and the push delivers it when Firestore's connection has stalled.
 */
export function useNotificationToasts(onToastPress: PushHandler): void {
  const { i18n } = useTranslation();
  const services = useServices();
  const uid = useCurrentUser().id;
  const visibleThreadId = useVisibleThreadId();
  const pathname = usePathname();
  const [deduplicator] = useState(() => new DeliveryDeduplicator());

  function handleDelivery(message: PushMessage, channel: DeliveryChannel): void {
    const { userId, refType, refId } = message.data;
    const isVisibleThread = refType === 'thread' && refId === visibleThreadId;
    const isOnScreen =
      isVisibleThread || pathname === getRecordRoute(message.data) || pathname === '/notifications';
    const isFirstDelivery = deduplicator.recordDelivery(message, channel);

    if (isFirstDelivery && userId === uid && !isOnScreen) {
      showToast({
        variant: 'info',
        title: message.title,
        message: message.body,
        onPress: () => onToastPress(message),
      });
    }
  }

  // Subscribing again on each navigation would count the arrivals in between as backlog.
  const handleDeliveryRef = useRef(handleDelivery);
  useEffect(() => {
    handleDeliveryRef.current = handleDelivery;
  });

  useEffect(
    () =>
      addNewNotificationListener(services, uid, (notification) =>
        handleDeliveryRef.current(buildPushMessage(i18n.t, notification), 'firestore'),
      ),
    [services, uid, i18n],
  );

  useEffect(
    () => services.pushService.onReceive((message) => handleDeliveryRef.current(message, 'push')),
    [services],
  );
}
