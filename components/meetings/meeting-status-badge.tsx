import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusStyle } from '@/components/ui/badge';
import type { Meeting } from '@/domain/meetings/meeting';
import { useNow } from '@/hooks/use-now';
import { getDisplayStatus, type DisplayStatus } from '@/lib/meetings/display-status';

export const MEETING_STATUS_STYLES: Record<DisplayStatus, StatusStyle> = {
  requested: { variant: 'warning', icon: 'hourglass' },
  approved: { variant: 'info', icon: 'calendar' },
  declined: { variant: 'danger', icon: 'close-circle' },
  cancelled: { variant: 'neutral', icon: 'ban' },
  done: { variant: 'success', icon: 'checkmark-circle' },
  unanswered: { variant: 'neutral', icon: 'help-circle' },
};

export function MeetingStatusBadge({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(meeting, useNow());

  return <Badge {...MEETING_STATUS_STYLES[status]} label={t(`meetings.status.${status}`)} />;
}
