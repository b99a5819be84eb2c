import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookMeetingButton } from '@/components/meetings/book-meeting-button';
import { ExportLogButton } from '@/components/supervision-log/export-log-button';
import { LogProgressCard } from '@/components/supervision-log/log-progress-card';
import { LogEntryRow, UnsignedMeetingRow } from '@/components/supervision-log/log-rows';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Placeholder } from '@/components/ui/placeholder';
import { QueryFallback } from '@/components/ui/query-fallback';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { TILE_SIZES } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useMarkReadOnView } from '@/hooks/notifications/use-record-notifications';
import { useLogEntries } from '@/hooks/supervision-log/use-log-entries';
import { useLiveQuery } from '@/hooks/use-live-query';
import { listUnsignedMeetings } from '@/lib/supervision-log/list-unsigned-meetings';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

function LogSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={2 * TILE_SIZES.lg} />
      <SkeletonRows />
    </>
  );
}

function EmptyLogPlaceholder({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const variant = supervision.status === 'active' ? role : 'ended';

  return (
    <Placeholder
      icon="ribbon-outline"
      title={t('supervisionLog.emptyTitle')}
      message={t(`supervisionLog.emptyMessages.${variant}`)}
    >
      <BookMeetingButton supervision={supervision} variant="outlined" />
      {variant === 'lecturer' && (
        <Button
          variant="outlined"
          label={t('supervisionLog.addConsultation')}
          onPress={() => router.navigate(`/supervisions/${supervision.id}/log/new`)}
        />
      )}
    </Placeholder>
  );
}

export function LogContent({ supervision }: { supervision: Supervision }): ReactNode {
  const { status, data: logEntries } = useLogEntries(supervision.id);
  const meetings = useLiveQuery(getSupervisionRecordsQuery('meetings', supervision.id));
  useMarkReadOnView('log', logEntries && supervision.id);

  if (!logEntries) {
    return (
      <ScrollContent>
        <QueryFallback status={status} skeleton={<LogSkeleton />} />
      </ScrollContent>
    );
  }

  // The count and the export need only the entries, so they do not wait for the meetings.
  const unsignedMeetings = listUnsignedMeetings(meetings.data ?? [], logEntries);
  const rows = [
    ...unsignedMeetings.map((meeting) => (
      <UnsignedMeetingRow key={meeting.id} meeting={meeting} supervision={supervision} />
    )),
    ...logEntries
      .map((logEntry, index) => (
        <LogEntryRow key={logEntry.id} logEntry={logEntry} rowNumber={index + 1} />
      ))
      .reverse(),
  ];

  const fallback = meetings.data ? (
    <EmptyLogPlaceholder supervision={supervision} />
  ) : (
    <QueryFallback status={meetings.status} />
  );

  return (
    <ScrollContent footer={<ExportLogButton supervision={supervision} logEntries={logEntries} />}>
      <ReadOnlyNotice supervision={supervision} />
      <LogProgressCard
        signedCount={logEntries.length}
        requiredCount={supervision.requiredLogEntryCount}
      />
      {rows.length > 0 ? <Column>{rows}</Column> : fallback}
    </ScrollContent>
  );
}
