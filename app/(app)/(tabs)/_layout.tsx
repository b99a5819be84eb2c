import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabDefinition } from '@/components/root/tab-bar';
import { useCurrentUser } from '@/contexts/session-context';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const isStudent = useCurrentUser().role === 'student';
  const supervisions = useSupervisions().data;

  const tabs: TabDefinition[] = [
    isStudent
      ? { routeName: 'index', label: t('tabs.home'), icon: 'home' }
      : { routeName: 'index', label: t('tabs.students'), icon: 'people' },
    isStudent
      ? { routeName: 'chapters', label: t('tabs.chapters'), icon: 'book' }
      : { routeName: 'reviews', label: t('tabs.reviews'), icon: 'file-tray-full' },
    { routeName: 'meetings', label: t('tabs.meetings'), icon: 'calendar' },
    isStudent
      ? { routeName: 'chat', label: t('tabs.chat'), icon: 'chatbubble' }
      : { routeName: 'chat', label: t('tabs.chats'), icon: 'chatbubbles' },
    { routeName: 'settings', label: t('tabs.settings'), icon: 'settings' },
  ];

  // An unlinked student has the link form and Settings, with no tab bar.
  const isUnlinked = isStudent && supervisions?.length === 0;

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isUnlinked && <TabBar {...props} tabs={tabs} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
