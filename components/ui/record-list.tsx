import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PageStatus } from '@/components/ui/page-status';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import type { Pagination } from '@/hooks/use-paged-query';

// By default FlashList holds its scroll anchor, which hides a row that is inserted at the top.
const NO_SCROLL_ANCHOR = { disabled: true };

interface RecordListProps<Item> extends FlashListProps<Item> {
  pagination?: Pagination;
}

function RowGap(): ReactNode {
  return <View style={styles.rowGap} />;
}

/** The padded, virtualised body of a screen. Rows are recycled, so they must hold no item state. */
export function RecordList<Item extends { id: string }>({
  pagination,
  ...props
}: RecordListProps<Item>): ReactNode {
  const bottomInset = useBottomInset();

  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xxl + bottomInset }]}
      ItemSeparatorComponent={RowGap}
      ListFooterComponent={pagination && <PageStatus pagination={pagination} />}
      onEndReached={pagination?.loadNextPage}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  rowGap: { height: SPACING.md },
});
