import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabBar, type TabDefinition } from '@/components/root/tab-bar';
import { useCurrentUser } from '@/contexts/session-context';
import { useIsUnlinkedStudent } from '@/hooks/accounts/use-is-unlinked-student';
import { useUnreadMessageCount } from '@/hooks/chat/use-unread-message-count';
import { useMeetingRequestCount } from '@/hooks/meetings/use-request-count';
import { useReviewCount } from '@/hooks/reviews/use-review-count';

export function RoleTabBar(props: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const isStudent = useCurrentUser().role === 'student';
  const isUnlinked = useIsUnlinkedStudent();
  const reviewCount = useReviewCount();
  const meetingRequestCount = useMeetingRequestCount();
  const unreadMessageCount = useUnreadMessageCount();

  const tabs: TabDefinition[] = [
    isStudent
      ? { routeName: 'index', label: t('tabs.home'), icon: 'home' }
      : { routeName: 'index', label: t('tabs.students'), icon: 'people' },
    isStudent
      ? { routeName: 'chapters', label: t('tabs.chapters'), icon: 'book' }
      : {
          routeName: 'reviews',
          label: t('tabs.reviews'),
          icon: 'file-tray-full',
          badgeCount: reviewCount,
        },
    {
      routeName: 'meetings',
      label: t('tabs.meetings'),
      icon: 'calendar',
      badgeCount: meetingRequestCount,
    },
    {
      routeName: 'chat',
      label: isStudent ? t('tabs.chat') : t('tabs.chats'),
      icon: isStudent ? 'chatbubble' : 'chatbubbles',
      badgeCount: unreadMessageCount,
    },
    { routeName: 'settings', label: t('tabs.settings'), icon: 'settings' },
  ];

  // An unlinked student has no tab bar, only the space that it leaves for the home bar.
  return isUnlinked ? (
    <View style={{ height: props.insets.bottom }} />
  ) : (
    <TabBar {...props} tabs={tabs} />
  );
}
