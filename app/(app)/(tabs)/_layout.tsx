import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { RoleTabBar } from '@/components/root/role-tab-bar';
import { usePreloadedTabs } from '@/hooks/use-preloaded-tabs';

export default function TabsLayout(): ReactNode {
  const preloadedRouteNames = usePreloadedTabs();

  return (
    <Tabs
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedRouteNames.includes(route.name),
      })}
      tabBar={(props) => <RoleTabBar {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
