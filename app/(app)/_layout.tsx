import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';

import { Deferred } from '@/components/ui/deferred';
import { CurrentUserContext } from '@/contexts/session-context';
import { useAccountSync } from '@/hooks/accounts/use-account-sync';
import { useOrphanedWorkCleanup } from '@/hooks/chapters/use-orphaned-work-cleanup';
import { useMessageQueueFlush } from '@/hooks/chat/use-message-queue-flush';
import { useNotificationListeners } from '@/hooks/notifications/use-notification-listeners';
import { isSheetRoute } from '@/lib/navigation';

export { CrashScreen as ErrorBoundary } from '@/components/root/crash-screen';

// A deep link opens above the tabs, so that it has a way back.
export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = { headerShown: false };

const SHEET_OPTIONS = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** A component of its own, so that its updates do not render the navigator. */
function BackgroundTasks(): ReactNode {
  useAccountSync();
  useMessageQueueFlush();
  useNotificationListeners();
  useOrphanedWorkCleanup();

  return null;
}

export default function SignedInLayout(): ReactNode {
  // On sign-out the group renders once more before its guard removes it.
  if (!use(CurrentUserContext)) {
    return null;
  }

  return (
    <>
      <Stack
        screenOptions={({ route }) => (isSheetRoute(route.name) ? SHEET_OPTIONS : SCREEN_OPTIONS)}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <Deferred>
        <BackgroundTasks />
      </Deferred>
    </>
  );
}
