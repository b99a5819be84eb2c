import type { ReactNode } from 'react';

import { MeetingDetail } from '@/components/meetings/meeting-detail';
import { MeetingRoute } from '@/components/meetings/meeting-route';

export default function MeetingDetailRoute(): ReactNode {
  return (
    <MeetingRoute>
      {(meeting, supervision) => <MeetingDetail meeting={meeting} supervision={supervision} />}
    </MeetingRoute>
  );
}
