import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type StatusStyle } from '@/components/ui/badge';
import type { SupervisionStatus } from '@/domain/supervisions/supervision';

const STATUS_STYLES: Record<SupervisionStatus, StatusStyle> = {
  active: { variant: 'info', icon: 'time' },
  completed: { variant: 'success', icon: 'checkmark-circle' },
  archived: { variant: 'neutral', icon: 'archive' },
};

export function SupervisionStatusBadge({ status }: { status: SupervisionStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`supervisions.status.${status}`)} />;
}
