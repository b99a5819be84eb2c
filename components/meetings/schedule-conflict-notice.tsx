import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Meeting } from '@/domain/meetings/meeting';
import { listConflictingMeetings } from '@/domain/meetings/meeting-overlap';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

/** Names the lecturer's other students who have an approved meeting at the time of `request`. */
export function ScheduleConflictNotice({ request }: { request: Meeting }): ReactNode {
  const { t } = useTranslation();
  const supervisions = useSupervisions().data ?? [];
  const conflictingMeetings = listConflictingMeetings(request, useOpenMeetings().data ?? []);

  const studentNames = supervisions
    .filter(({ id }) => conflictingMeetings.some(({ supervisionId }) => supervisionId === id))
    .map(({ studentName }) => studentName);

  return (
    studentNames.length > 0 && (
      <Notice
        variant="warning"
        icon="people"
        message={t('meetings.list.conflict', { studentNames: studentNames.join(', ') })}
      />
    )
  );
}
