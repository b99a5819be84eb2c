import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { useIsInForeground } from '@/hooks/chat/use-is-in-foreground';
import { useCommand } from '@/hooks/use-command';
import { useIsOnline } from '@/hooks/use-is-online';
import { NetworkError } from '@/lib/network-error';

/** Marks the received messages as read while the screen is visible, one request at a time. */
export function useMarkMessagesRead(
  supervisionId: string,
  newestUnreadId: string | undefined,
): void {
  const { crashReporter } = useServices();
  const markMessagesRead = useCommand('markMessagesRead');
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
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

  const canRequest = isFocused && isInForeground && isOnline && !isPending;

  useEffect(() => {
    if (canRequest && newestUnreadId && newestUnreadId !== requestedId) {
      mutate(newestUnreadId);
    }
  }, [canRequest, mutate, newestUnreadId, requestedId]);
}
