import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OVERDUE_STYLE } from '@/components/chapters/chapter-status-styles';
import { Badge, type StatusStyle } from '@/components/ui/badge';
import { useNow } from '@/hooks/use-now';
import { formatCountdown, isOverdue } from '@/lib/chapters/deadline-countdown';

const UPCOMING_STYLE: StatusStyle = { variant: 'warning', icon: 'alarm' };

export function DeadlineBadge({ revisionDeadline }: { revisionDeadline: number }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const style = isOverdue(revisionDeadline, now) ? OVERDUE_STYLE : UPCOMING_STYLE;

  return <Badge {...style} label={formatCountdown(t, revisionDeadline, now)} />;
}
