import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';

import { SessionContext } from '@/contexts/session-context';
import { useProfile } from '@/hooks/accounts/use-profile';

export { CrashScreen as ErrorBoundary } from '@/components/root/crash-screen';

/**
 * The first allowed screen opens only when the stack has no allowed screen left. The guards
 * overlap, so Sign in stays while the profile loads, and Register stays through both of its steps.
 */
export default function SignedOutLayout(): ReactNode {
  const isSignedIn = use(SessionContext) !== null;
  const profile = useProfile();
  const isProfileUnavailable = profile.status !== 'loading' && !profile.data;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="finish-registration" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isProfileUnavailable}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Screen name="register" />
    </Stack>
  );
}
