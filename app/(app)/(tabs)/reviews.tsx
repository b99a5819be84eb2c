import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/notification-bell';
import { ReviewQueueList } from '@/components/reviews/review-queue-list';
import { ReviewQueueSkeleton } from '@/components/reviews/review-queue-skeleton';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useCurrentUser } from '@/contexts/session-context';
import { useReviewQueue } from '@/hooks/reviews/use-review-queue';

export default function ReviewQueueRoute(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { status, data: queue } = useReviewQueue();

  if (role !== 'lecturer') {
    return <FallbackScreen status="forbidden" />;
  }

  const count = queue?.length ?? 0;
  const header = (
    <TabHeader
      title={t('tabs.reviews')}
      subtitle={count > 0 ? t('reviews.draftCount', { count }) : undefined}
    >
      <NotificationBell />
    </TabHeader>
  );

  return queue ? (
    <Screen header={header}>
      <ReviewQueueList queue={queue} />
    </Screen>
  ) : (
    <FallbackScreen status={status} header={header} skeleton={<ReviewQueueSkeleton />} />
  );
}
