import { memo, type ReactNode } from 'react';

import { DecisionButtons } from '@/components/meetings/decision-buttons';
import { MeetingCard, type MeetingRowProps } from '@/components/meetings/meeting-card';
import { ScheduleConflictNotice } from '@/components/meetings/schedule-conflict-notice';
import { useCurrentUser } from '@/contexts/session-context';

export const RequestCard = memo(function RequestCard({
  meeting,
  hasName,
}: MeetingRowProps): ReactNode {
  const isLecturer = useCurrentUser().role === 'lecturer';

  return (
    <MeetingCard meeting={meeting} hasName={hasName} hasStatus={!isLecturer}>
      {isLecturer && (
        <>
          <ScheduleConflictNotice request={meeting} />
          {/* The key keeps a recycled row from inheriting a pending approval. */}
          <DecisionButtons key={meeting.id} meeting={meeting} />
        </>
      )}
    </MeetingCard>
  );
});
