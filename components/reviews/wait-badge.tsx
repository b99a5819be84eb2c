import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useNow } from '@/hooks/use-now';
import { getWaitVariant } from '@/lib/reviews/review-queue';

export function WaitBadge({ uploadedAt }: { uploadedAt: number }): ReactNode {
  const { t } = useTranslation();
  const waitDayCount = differenceInCalendarDays(useNow(), uploadedAt);

  return (
    <Badge
      variant={getWaitVariant(waitDayCount)}
      icon="hourglass-outline"
      label={waitDayCount > 0 ? t('reviews.dayCount', { count: waitDayCount }) : t('common.today')}
    />
  );
}
