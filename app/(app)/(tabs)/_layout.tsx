import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoleTabBar } from '@/components/root/role-tab-bar';
import { useIsUnlinkedStudent } from '@/hooks/accounts/use-is-unlinked-student';
import { usePreloadedTabs } from '@/hooks/use-preloaded-tabs';

export default function TabsLayout(): ReactNode {
  const preloadedRouteNames = usePreloadedTabs();
  const isUnlinked = useIsUnlinkedStudent();

  // An unlinked student has no tab bar, only the space that it leaves for the home bar.
  return (
    <Tabs
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedRouteNames.includes(route.name),
      })}
      tabBar={(props) =>
        isUnlinked ? <View style={{ height: props.insets.bottom }} /> : <RoleTabBar {...props} />
      }
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
