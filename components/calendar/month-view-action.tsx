import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/ui/icon-action';
import { openMonthView } from '@/lib/meetings/meeting-navigation';

export function MonthViewAction({ supervisionId }: { supervisionId?: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <IconAction
      icon="calendar-number-outline"
      label={t('meetings.calendar.open')}
      onPress={() => openMonthView(Date.now(), supervisionId)}
    />
  );
}
