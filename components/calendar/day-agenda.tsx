import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineAgendaRow } from '@/components/calendar/deadline-agenda-row';
import { MeetingAgendaRow } from '@/components/meetings/meeting-agenda-row';
import { Card } from '@/components/ui/card';
import { SectionFallback } from '@/components/ui/query-fallback';
import { Text } from '@/components/ui/text';
import type { QueryState } from '@/lib/cache/live-query';
import type { CalendarEntry } from '@/lib/calendar/calendar-entries';

interface DayAgendaProps {
  status: QueryState<unknown>['status'];
  entries: CalendarEntry[];
  hasNames: boolean;
}

export function DayAgenda({ status, entries, hasNames }: DayAgendaProps): ReactNode {
  const { t } = useTranslation();

  if (entries.length === 0) {
    return status === 'ready' ? (
      <Card variant="inset">
        <Text color="foregroundMuted">{t('meetings.calendar.emptyDay')}</Text>
      </Card>
    ) : (
      <SectionFallback status={status} />
    );
  }

  return entries.map(({ type, at, record }) =>
    type === 'deadline' ? (
      <DeadlineAgendaRow
        key={record.id}
        chapter={record}
        revisionDeadline={at}
        hasName={hasNames}
      />
    ) : (
      <MeetingAgendaRow key={record.id} type={type} meeting={record} hasName={hasNames} />
    ),
  );
}
