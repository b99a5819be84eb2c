import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { SIZES } from '@/constants/theme';
import { useSession } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import type { Pagination } from '@/hooks/use-paged-query';

/** The oldest end of a paged list. Its height is constant, so that loading moves no row. */
export function PageStatus({ pagination }: { pagination: Pagination }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { liveQueries } = useSession();
  const { lastPageStatus, hasNextPage, loadNextPage } = pagination;

  return (
    <Column justify="center" style={styles.status}>
      {hasNextPage && (
        <Button variant="text" label={t('common.loadOlder')} onPress={loadNextPage} />
      )}
      {lastPageStatus === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
      {lastPageStatus === 'offline' && (
        <Text variant="metadata" align="center">
          {t('common.olderNeedsConnection')}
        </Text>
      )}
      {lastPageStatus === 'error' && (
        <Button
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => liveQueries.retryFailedQueries()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: SIZES.control },
});
