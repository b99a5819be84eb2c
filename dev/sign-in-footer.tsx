import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { TestLoginPicker } from '@/dev/test-login-picker';

export function SignInFooter(): ReactNode {
  // When a guard opens a group, the browser's address names the group's first file until the next
  // navigation, so a reload after sign-in would open that route.
  useEffect(() => () => router.navigate('/'), []);

  return <TestLoginPicker />;
}
