import type { ReactNode } from 'react';

import { MeetingSummary } from '@/components/meetings/meeting-summary';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Meeting } from '@/domain/meetings/meeting';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import { openMeeting } from '@/lib/meetings/meeting-navigation';

export interface MeetingRowProps {
  meeting: Meeting;
  /** Shows the other member's name, for a list that spans several supervisions. */
  hasName: boolean;
}

interface MeetingCardProps extends MeetingRowProps {
  hasStatus: boolean;
  /** Notices and controls below the part that opens the meeting. */
  children: ReactNode;
}

export function MeetingCard({
  meeting,
  hasName,
  hasStatus,
  children,
}: MeetingCardProps): ReactNode {
  const counterpartName = useCounterpartName(meeting.supervisionId);

  return (
    <Card>
      <Touchable onPress={() => openMeeting(meeting)}>
        <Column gap="md">
          <MeetingSummary
            meeting={meeting}
            title={hasName ? counterpartName : undefined}
            hasStatus={hasStatus}
            hasChevron
          />
          {hasName && <Text numberOfLines={2}>{meeting.agenda}</Text>}
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
