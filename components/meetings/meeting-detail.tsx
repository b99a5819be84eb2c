import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToCalendarButton } from '@/components/meetings/add-to-calendar-button';
import { DecisionButtons } from '@/components/meetings/decision-buttons';
import { MeetingOutcome } from '@/components/meetings/meeting-outcome';
import { MeetingOverview } from '@/components/meetings/meeting-overview';
import { MeetingStatusNotice } from '@/components/meetings/meeting-status-notice';
import { StudentMeetingActions } from '@/components/meetings/student-meeting-actions';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { Card } from '@/components/ui/card';
import { DetailHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/contexts/session-context';
import type { Meeting } from '@/domain/meetings/meeting';
import {
  canEditMeeting,
  isMeetingDone,
  isMeetingUpcoming,
} from '@/domain/meetings/meeting-transitions';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import { useNow } from '@/hooks/use-now';
import { getDisplayStatus } from '@/lib/meetings/display-status';

interface MeetingDetailProps {
  meeting: Meeting;
  supervision: Supervision;
}

export function MeetingDetail({ meeting, supervision }: MeetingDetailProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const counterpartName = useCounterpartName(supervision.id);
  const now = useNow();

  const status = getDisplayStatus(meeting, now);
  const actions =
    role === 'student'
      ? canEditMeeting(meeting, now) && <StudentMeetingActions meeting={meeting} />
      : isMeetingUpcoming(meeting, now) && <DecisionButtons meeting={meeting} />;

  return (
    <Screen header={<DetailHeader title={t('meetings.detail.title')} subtitle={counterpartName} />}>
      <ScrollContent footer={supervision.status === 'active' && actions}>
        <ReadOnlyNotice supervision={supervision} />
        <MeetingOverview meeting={meeting} canJoin={status === 'approved'} />
        <MeetingStatusNotice meeting={meeting} status={status} />
        {status === 'approved' && <AddToCalendarButton meeting={meeting} />}
        <SectionHeading title={t('meetings.form.agenda')} />
        <Card>
          <Text selectable>{meeting.agenda}</Text>
        </Card>
        {isMeetingDone(meeting) && <MeetingOutcome meeting={meeting} supervision={supervision} />}
      </ScrollContent>
    </Screen>
  );
}
