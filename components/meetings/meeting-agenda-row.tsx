import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from '@/components/calendar/agenda-row';
import type { MeetingRowProps } from '@/components/meetings/meeting-card';
import { useMeetingFormat } from '@/hooks/meetings/use-meeting-format';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import type { MeetingEntryType } from '@/lib/calendar/calendar-entries';
import { joinMetadata } from '@/lib/format-text';
import { openMeeting } from '@/lib/meetings/meeting-navigation';

export const MeetingAgendaRow = memo(function MeetingAgendaRow({
  meeting,
  hasName,
  type,
}: MeetingRowProps & { type: MeetingEntryType }): ReactNode {
  const { t } = useTranslation();
  const { formatVenue } = useMeetingFormat();
  const counterpartName = useCounterpartName(meeting.supervisionId);

  return (
    <AgendaRow
      type={type}
      startAt={meeting.startAt}
      endAt={meeting.endAt}
      title={hasName ? counterpartName : meeting.agenda}
      subtitle={joinMetadata(
        type !== 'approved' && t(`meetings.status.${type}`),
        formatVenue(meeting),
        hasName && meeting.agenda,
      )}
      onPress={() => openMeeting(meeting)}
    />
  );
});
