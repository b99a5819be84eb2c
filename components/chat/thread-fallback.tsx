import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/flex';
import { Placeholder } from '@/components/ui/placeholder';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { SIZES, SPACING } from '@/constants/theme';
import type { QueryState } from '@/lib/cache/live-query';

const SKELETON_BUBBLE_WIDTHS = ['70%', '50%', '45%', '65%'] as const;

interface ThreadFallbackProps {
  /** `ready` stands for a thread with no messages. */
  status: QueryState<unknown>['status'];
  isReadOnly: boolean;
}

function SkeletonBubbles(): ReactNode {
  return SKELETON_BUBBLE_WIDTHS.map((width, index) => (
    <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
      <SkeletonBlock width={width} height={SIZES.control} />
    </Column>
  ));
}

export function ThreadFallback({ status, isReadOnly }: ThreadFallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, status === 'loading' && styles.loading]}
    >
      {status === 'ready' ? (
        <Placeholder
          icon="chatbubbles-outline"
          title={isReadOnly ? t('chat.noMessages') : t('chat.emptyTitle')}
          message={isReadOnly ? t('chat.emptyReadOnlyMessage') : t('chat.emptyMessage')}
        />
      ) : (
        <QueryFallback status={status} skeleton={<SkeletonBubbles />} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  loading: { justifyContent: 'flex-end' },
});
