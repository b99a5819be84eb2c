import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import type { Message } from '@/domain/messages/message';
import { useCommand } from '@/hooks/use-command';
import { useIsOnline } from '@/hooks/use-is-online';
import { NetworkError } from '@/lib/network-error';

function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  return isFocused && isInForeground;
}

/** Marks the received messages as read while the screen is visible, one request at a time. */
export function useMarkMessagesRead(supervisionId: string, newestFirstMessages: Message[]): void {
  const { uid } = useSession();
  const { crashReporter } = useServices();
  const markMessagesRead = useCommand('markMessagesRead');
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();

  const {
    mutate,
    isPending,
    variables: requestedId,
  } = useMutation({
    mutationFn: (lastMessageId: string) => markMessagesRead({ supervisionId, lastMessageId }),
    networkMode: 'online',
    retry: (_, error) => error instanceof NetworkError,
    onError: (error) => crashReporter.reportError(error),
  });

  const newestUnreadId = newestFirstMessages.find(
    ({ senderId, readAt }) => senderId !== uid && readAt === null,
  )?.id;
  const canRequest = isVisible && isOnline && !isPending;

  useEffect(() => {
    if (canRequest && newestUnreadId && newestUnreadId !== requestedId) {
      mutate(newestUnreadId);
    }
  }, [canRequest, mutate, newestUnreadId, requestedId]);
}
