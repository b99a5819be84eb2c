import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThreadCard } from '@/components/chat/thread-card';
import { InviteStudentButton } from '@/components/invites/invite-student-button';
import { Placeholder } from '@/components/ui/placeholder';
import { RecordList } from '@/components/ui/record-list';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SearchField } from '@/components/ui/search-field';
import { SPACING } from '@/constants/theme';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useQueuedMessages } from '@/hooks/chat/use-queued-messages';
import { useUnreadCountsByThread } from '@/hooks/chat/use-unread-message-count';
import { listThreads } from '@/lib/chat/list-threads';
import { searchSupervisions } from '@/lib/students/search-supervisions';

export function ThreadList({ supervisions }: { supervisions: Supervision[] }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const unreadCounts = useUnreadCountsByThread();
  const newestQueuedMessages = new Map(
    useQueuedMessages().map((message) => [message.supervisionId, message]),
  );

  const threads = listThreads(supervisions);
  if (threads.length === 0) {
    return (
      <ScrollContent>
        <Placeholder
          icon="chatbubbles-outline"
          title={t('chat.noThreadsTitle')}
          message={t('chat.noThreadsMessage')}
        >
          <InviteStudentButton />
        </Placeholder>
      </ScrollContent>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('students.search')} value={searchText} onChange={setSearchText} />
      </View>
      <RecordList
        data={searchSupervisions(threads, searchText)}
        renderItem={({ item }) => (
          <ThreadCard
            supervision={item}
            queuedMessage={newestQueuedMessages.get(item.id)}
            unreadCount={unreadCounts.get(item.id) ?? 0}
          />
        )}
        ListEmptyComponent={
          <Placeholder
            icon="search"
            variant="neutral"
            title={t('chat.noMatchTitle')}
            message={t('chat.noMatchMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
