import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Placeholder } from '@/components/ui/placeholder';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { useSession } from '@/contexts/session-context';
import { useSyncStatus } from '@/hooks/use-sync-status';
import type { QueryState } from '@/lib/cache/live-query';
import { navigateBack } from '@/lib/navigation';

export interface QueryFallbackProps {
  /** `ready` stands for a query that has loaded and does not hold the requested record. */
  status: QueryState<unknown>['status'] | 'forbidden';
  /** Blocks in the shape of the content. Defaults to a list of cards. */
  skeleton?: ReactNode;
}

/** Replaces content whose data is not there. */
export function QueryFallback({ status, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const { liveQueries } = useSession();
  const syncStatus = useSyncStatus();

  switch (status === 'ready' ? syncStatus : status) {
    case 'loading':
      return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
    case 'offline':
      return (
        <Placeholder
          icon="cloud-offline-outline"
          variant="neutral"
          title={t('common.notCachedTitle')}
          message={t('common.notCachedMessage')}
        />
      );
    case 'error':
      return (
        <Placeholder
          icon="alert-circle-outline"
          variant="danger"
          title={t('common.loadFailedTitle')}
          message={t('common.loadFailedMessage')}
        >
          <Button label={t('common.retry')} onPress={() => liveQueries.retryFailedQueries()} />
        </Placeholder>
      );
    case 'ready':
    case 'forbidden':
      return <UnavailablePlaceholder />;
  }
}

/** Replaces one section of a screen whose other content is shown. */
export function SectionFallback({ status }: Pick<QueryState<unknown>, 'status'>): ReactNode {
  const { t } = useTranslation();
  const { liveQueries } = useSession();

  switch (status) {
    case 'offline':
      return (
        <Notice
          variant="neutral"
          icon="cloud-offline-outline"
          message={t('common.notCachedTitle')}
        />
      );
    case 'error':
      return (
        <Notice variant="danger" icon="alert-circle" message={t('common.loadFailedTitle')}>
          <Button
            variant="text"
            isDestructive
            icon="refresh"
            label={t('common.retry')}
            onPress={() => liveQueries.retryFailedQueries()}
          />
        </Notice>
      );
    default:
      return <QueryFallback status={status} skeleton={<SkeletonRows rowCount={1} />} />;
  }
}

export function UnavailablePlaceholder(): ReactNode {
  const { t } = useTranslation();

  return (
    <Placeholder
      icon="unlink-outline"
      variant="neutral"
      title={t('common.unavailableTitle')}
      message={t('common.unavailableMessage')}
    >
      <Button label={t('common.goBack')} onPress={navigateBack} />
    </Placeholder>
  );
}
