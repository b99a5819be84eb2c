import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthViewAction } from '@/components/calendar/month-view-action';
import { MeetingTabs } from '@/components/meetings/meeting-tabs';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { DetailHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';

function MeetingsHeader({ supervisionId }: { supervisionId: string }): ReactNode {
  const { t } = useTranslation();
  const counterpartName = useCounterpartName(supervisionId);

  return (
    <DetailHeader title={t('meetings.title')} subtitle={counterpartName}>
      <MonthViewAction supervisionId={supervisionId} />
    </DetailHeader>
  );
}

export default function SupervisionMeetingsRoute(): ReactNode {
  return (
    <SupervisionRoute>
      {(supervision) => (
        <Screen header={<MeetingsHeader supervisionId={supervision.id} />}>
          <MeetingTabs supervision={supervision} />
        </Screen>
      )}
    </SupervisionRoute>
  );
}
