import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export { CrashScreen as ErrorBoundary } from '@/components/root/crash-screen';

export default function SignedOutLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
