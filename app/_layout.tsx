import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/root/app-providers';
import { NavigationTheme } from '@/components/root/navigation-theme';
import { ToastHost } from '@/components/root/toast-host';
import { CurrentUserContext } from '@/contexts/session-context';
import { useProfile } from '@/hooks/accounts/use-profile';

function GuardedGroups(): ReactNode {
  const currentUser = useProfile().data ?? null;

  return (
    <CurrentUserContext value={currentUser}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={currentUser !== null}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={currentUser === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </CurrentUserContext>
  );
}

export default function ProvidersLayout(): ReactNode {
  return (
    <AppProviders>
      <NavigationTheme>
        <GuardedGroups />
        <ToastHost />
      </NavigationTheme>
    </AppProviders>
  );
}
