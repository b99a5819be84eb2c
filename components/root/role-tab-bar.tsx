import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';

import { TabBar } from '@/components/root/tab-bar';
import { TabButton, type TabButtonProps, type TabSelection } from '@/components/root/tab-button';
import { useCurrentUser } from '@/contexts/session-context';
import { useUnreadMessageCount } from '@/hooks/chat/use-unread-message-count';
import { useMeetingRequestCount } from '@/hooks/meetings/use-request-count';
import { useReviewCount } from '@/hooks/reviews/use-review-count';

// The bar renders twice for each change of tab, so each button observes its own count.
const ReviewsTabButton = memo(function ReviewsTabButton(props: TabButtonProps): ReactNode {
  return <TabButton {...props} badgeCount={useReviewCount()} />;
});

const MeetingsTabButton = memo(function MeetingsTabButton(props: TabButtonProps): ReactNode {
  return <TabButton {...props} badgeCount={useMeetingRequestCount()} />;
});

const ChatTabButton = memo(function ChatTabButton(props: TabButtonProps): ReactNode {
  return <TabButton {...props} badgeCount={useUnreadMessageCount()} />;
});

export function RoleTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { role } = useCurrentUser();

  function getTabSelection(routeName: string): TabSelection {
    const isSelected = state.routes[state.index]?.name === routeName;
    return { routeName, isSelected, onSelect: navigation.navigate };
  }

  return role === 'student' ? (
    <TabBar bottomInset={insets.bottom}>
      <TabButton {...getTabSelection('index')} name="home" />
      <TabButton {...getTabSelection('chapters')} name="chapters" />
      <TabButton {...getTabSelection('meetings')} name="meetings" />
      <ChatTabButton {...getTabSelection('chat')} name="chat" />
      <TabButton {...getTabSelection('settings')} name="settings" />
    </TabBar>
  ) : (
    <TabBar bottomInset={insets.bottom}>
      <TabButton {...getTabSelection('index')} name="students" />
      <ReviewsTabButton {...getTabSelection('reviews')} name="reviews" />
      <MeetingsTabButton {...getTabSelection('meetings')} name="meetings" />
      <ChatTabButton {...getTabSelection('chat')} name="chats" />
      <TabButton {...getTabSelection('settings')} name="settings" />
    </TabBar>
  );
}
