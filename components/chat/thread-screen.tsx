import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { FlashListRef } from '@shopify/flash-list';
import { use, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { MessageComposer } from '@/components/chat/message-composer';
import { MessageList } from '@/components/chat/message-list';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import type { ThreadItem } from '@/lib/chat/thread-items';

interface ThreadScreenProps {
  supervision: Supervision;
  header: ReactNode;
}

export function ThreadScreen({ supervision, header }: ThreadScreenProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const isActive = supervision.status === 'active';

  function scrollToNewest(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  // The list moves with the composer. Resizing it instead would hide the newest messages.
  return (
    <Screen header={header} offlineMessage={isActive ? t('chat.offlineBanner') : undefined}>
      <View style={styles.viewport}>
        <KeyboardStickyView
          offset={{ opened: tabBarHeight + bottomInset }}
          style={[styles.content, { paddingBottom: bottomInset }]}
        >
          <MessageList
            listRef={listRef}
            supervisionId={supervision.id}
            supervisionStatus={supervision.status}
            onScrollToNewest={scrollToNewest}
          />
          {isActive ? (
            <MessageComposer supervision={supervision} onEnqueued={scrollToNewest} />
          ) : (
            <View style={styles.notice}>
              <ReadOnlyNotice supervision={supervision} />
            </View>
          )}
        </KeyboardStickyView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  notice: { padding: SPACING.lg },
});
