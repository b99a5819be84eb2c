import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { DaySeparator } from '@/components/chat/day-separator';
import { MessageRow } from '@/components/chat/message-row';
import { ReadReceiptSender } from '@/components/chat/read-receipt-sender';
import { ThreadFallback } from '@/components/chat/thread-fallback';
import { Column } from '@/components/ui/flex';
import { IconAction } from '@/components/ui/icon-action';
import { PageStatus } from '@/components/ui/page-status';
import { BOX_SHADOWS, RADII, SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import type { SupervisionStatus } from '@/domain/supervisions/supervision';
import { useThread } from '@/hooks/chat/use-thread';
import { useLocale } from '@/hooks/use-locale';
import type { ThreadItem } from '@/lib/chat/thread-items';

/** Within this fraction of its height from the end, the list scrolls to each new message. */
const AUTOSCROLL_THRESHOLD = 0.3;

const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  // During an animation the list is outside the threshold, so it would not follow a burst.
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  listRef: RefObject<FlashListRef<ThreadItem> | null>;
  supervisionId: string;
  supervisionStatus: SupervisionStatus;
  onScrollToNewest: () => void;
}

function isNearEnd({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= AUTOSCROLL_THRESHOLD * layoutMeasurement.height;
}

export function MessageList({
  listRef,
  supervisionId,
  supervisionStatus,
  onScrollToNewest,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uid } = useSession();
  const navigation = useNavigation();
  const locale = useLocale();
  const { state, pagination, newestUnreadId } = useThread(supervisionId);
  const [isEndVisible, setIsEndVisible] = useState(true);

  // A hidden tab's native views are detached, so its list may have missed a scroll to the end.
  useEffect(() => {
    if (isEndVisible) {
      return navigation.addListener('focus', onScrollToNewest);
    }
  }, [isEndVisible, navigation, onScrollToNewest]);

  function renderItem({ item }: { item: ThreadItem }): ReactElement {
    return item.type === 'day' ? (
      <DaySeparator timestamp={item.timestamp} />
    ) : (
      <MessageRow
        message={item.message}
        locale={locale}
        isOwnMessage={item.message.senderId === uid}
        supervisionStatus={supervisionStatus}
      />
    );
  }

  if (!state.data?.length) {
    return <ThreadFallback status={state.status} isReadOnly={supervisionStatus !== 'active'} />;
  }

  return (
    <Column fill>
      <FlashList
        ref={listRef}
        testID="message-list"
        tabIndex={0}
        data={state.data}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={<PageStatus pagination={pagination} />}
        onStartReached={pagination.loadNextPage}
        onStartReachedThreshold={1}
        onScroll={(event) => setIsEndVisible(isNearEnd(event.nativeEvent))}
      />
      {!isEndVisible && (
        <View style={[styles.scrollButton, { backgroundColor: colors.primary }]}>
          <IconAction
            icon="chevron-down"
            color="onPrimary"
            label={t('chat.scrollToNewest')}
            onPress={onScrollToNewest}
          />
        </View>
      )}
      <ReadReceiptSender supervisionId={supervisionId} newestUnreadId={newestUnreadId} />
    </Column>
  );
}

const styles = StyleSheet.create({
  scrollButton: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.sm,
    borderRadius: RADII.round,
    boxShadow: BOX_SHADOWS.floating,
  },
});
