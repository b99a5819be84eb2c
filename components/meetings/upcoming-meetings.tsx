import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookMeetingButton } from '@/components/meetings/book-meeting-button';
import { MeetingList } from '@/components/meetings/meeting-list';
import { SupervisionWeek } from '@/components/meetings/supervision-week';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { Button } from '@/components/ui/button';
import { Placeholder } from '@/components/ui/placeholder';
import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useNow } from '@/hooks/use-now';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { mapQueryState } from '@/lib/cache/live-query';
import { getClosedMeetingsQuery } from '@/lib/meetings/meeting-queries';
import { buildUpcomingRows } from '@/lib/meetings/meeting-rows';
import { mergeMeetings } from '@/lib/meetings/merge-meetings';

interface UpcomingMeetingsProps {
  supervision?: Supervision;
  isReadOnly: boolean;
}

export function UpcomingMeetings({ supervision, isReadOnly }: UpcomingMeetingsProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const now = useNow();
  const closedMeetings = usePagedQuery(getClosedMeetingsQuery(supervision?.id)).state.data;
  const canResendDeclined = role === 'student' && !isReadOnly;
  const state = mapQueryState(useOpenMeetings(supervision?.id), (meetings) =>
    buildUpcomingRows(canResendDeclined ? mergeMeetings(meetings, closedMeetings) : meetings, now),
  );

  const hasMeetings = Boolean(state.data?.length);

  return (
    <MeetingList
      state={state}
      hasNames={!supervision}
      header={
        <>
          {supervision && <ReadOnlyNotice supervision={supervision} />}
          <SupervisionWeek supervision={supervision} />
          {hasMeetings && <BookMeetingButton supervision={supervision} />}
        </>
      }
      placeholder={
        <Placeholder
          icon="calendar-outline"
          title={t('meetings.list.noUpcomingTitle')}
          message={t(`meetings.list.noUpcomingMessage.${isReadOnly ? 'readOnly' : role}`)}
        >
          <BookMeetingButton supervision={supervision} />
          {role === 'lecturer' && !isReadOnly && (
            <Button
              variant="outlined"
              label={t('officeHours.open')}
              onPress={() => router.navigate('/office-hours')}
            />
          )}
        </Placeholder>
      }
    />
  );
}
