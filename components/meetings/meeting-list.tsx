import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MeetingAgendaRow } from '@/components/meetings/meeting-agenda-row';
import { PastMeetingCard } from '@/components/meetings/past-meeting-card';
import { RequestCard } from '@/components/meetings/request-card';
import { Column } from '@/components/ui/flex';
import { QueryFallback } from '@/components/ui/query-fallback';
import { RecordList } from '@/components/ui/record-list';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Pagination } from '@/hooks/use-paged-query';
import type { QueryState } from '@/lib/cache/live-query';
import type { MeetingListRow } from '@/lib/meetings/meeting-rows';

interface MeetingListProps {
  state: QueryState<MeetingListRow[]>;
  pagination?: Pagination;
  hasNames: boolean;
  header: ReactNode;
  placeholder: ReactElement;
}

function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="section" style={styles.heading}>
      {title}
    </Text>
  );
}

export function MeetingList({
  state,
  pagination,
  hasNames,
  header,
  placeholder,
}: MeetingListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading } = useDateFormat();

  function renderRow({ item: row }: { item: MeetingListRow }): ReactElement {
    switch (row.type) {
      case 'section':
        return <ListHeading title={t(`meetings.list.${row.id}`)} />;
      case 'day':
        return <ListHeading title={formatDayHeading(row.day)} />;
      case 'request':
        return <RequestCard meeting={row.meeting} hasName={hasNames} />;
      case 'agenda':
        return <MeetingAgendaRow type="approved" meeting={row.meeting} hasName={hasNames} />;
      case 'past':
        return <PastMeetingCard meeting={row.meeting} hasName={hasNames} />;
    }
  }

  return (
    <RecordList
      data={state.data}
      pagination={state.data && pagination}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={state.data ? placeholder : <QueryFallback status={state.status} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  heading: { paddingTop: SPACING.xs },
});
