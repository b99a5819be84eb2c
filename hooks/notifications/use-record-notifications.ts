import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useIsInForeground } from '@/hooks/chat/use-is-in-foreground';
import {
  useIsNotificationUnread,
  useMarkNotificationRead,
} from '@/hooks/notifications/use-notification-read-state';
import { useLiveQuery } from '@/hooks/use-live-query';
import { UNREAD_NOTIFICATIONS_QUERY } from '@/lib/notifications/notification-queries';
import type { RecordReference } from '@/lib/notifications/record-route';

type RefType = RecordReference['refType'];

export function useUnreadNotificationIds(refType: RefType, refId: string | undefined): string[] {
  const isUnread = useIsNotificationUnread();
  const { data: notifications = [] } = useLiveQuery(UNREAD_NOTIFICATIONS_QUERY);

  return notifications
    .filter((notification) => notification.refType === refType && notification.refId === refId)
    .filter(isUnread)
    .map(({ id }) => id);
}

/** Marks a record's notifications read while its screen is visible. `refId` is undefined until it loads. */
export function useMarkReadOnView(refType: RefType, refId: string | undefined): void {
  const unreadIds = useUnreadNotificationIds(refType, refId);
  const markNotificationRead = useMarkNotificationRead();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  // A rejected write makes its notification unread again, which would otherwise retry in a loop.
  const attemptedIds = useRef(new Set<string>());

  useEffect(() => {
    if (!isFocused || !isInForeground) {
      return;
    }

    for (const id of unreadIds) {
      if (!attemptedIds.current.has(id)) {
        attemptedIds.current.add(id);
        markNotificationRead(id);
      }
    }
  }, [isFocused, isInForeground, unreadIds, markNotificationRead]);
}
