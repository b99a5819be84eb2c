import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { SIZES } from '@/constants/theme';
import type { Role } from '@/domain/accounts/user';
import type { Meeting } from '@/domain/meetings/meeting';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useMeeting } from '@/hooks/meetings/use-meeting';
import { useMarkReadOnView } from '@/hooks/notifications/use-record-notifications';

interface MeetingRouteProps {
  requiredRole?: Role;
  children: (meeting: Meeting, supervision: Supervision) => ReactNode;
}

function MeetingSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={2 * SIZES.textArea} />
      <SkeletonRows rowCount={1} />
    </>
  );
}

/** Resolves the route's `supervisionId` and `meetingId`, and shows a fallback until both are found. */
export function MeetingRoute({ requiredRole, children }: MeetingRouteProps): ReactNode {
  const { t } = useTranslation();
  const { supervisionId, meetingId } = useLocalSearchParams<{
    supervisionId: string;
    meetingId: string;
  }>();
  const { status, data: meeting } = useMeeting(supervisionId, meetingId);
  useMarkReadOnView('meeting', meeting?.id);

  return (
    <SupervisionRoute requiredRole={requiredRole}>
      {(supervision) =>
        meeting ? (
          children(meeting, supervision)
        ) : (
          <FallbackScreen
            title={t('meetings.detail.title')}
            status={status}
            skeleton={<MeetingSkeleton />}
          />
        )
      }
    </SupervisionRoute>
  );
}
