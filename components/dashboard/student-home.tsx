import type { ReactNode } from 'react';

import { DashboardContent } from '@/components/dashboard/dashboard-content';
import { DashboardSkeleton } from '@/components/dashboard/dashboard-skeleton';
import { GreetingHeader } from '@/components/dashboard/greeting-header';
import { QuickAddButton, QuickAddSpacer } from '@/components/dashboard/quick-add-button';
import { SupervisorRow } from '@/components/dashboard/supervisor-row';
import { ThesisCard } from '@/components/dashboard/thesis-card';
import { ContinueSupervisionButton } from '@/components/supervisions/continue-supervision-button';
import { FirstLinkScreen } from '@/components/supervisions/first-link-screen';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useActiveChapters, useChapters } from '@/hooks/chapters/use-chapters';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useSelectedSupervision } from '@/hooks/supervisions/use-supervisions';

function StudentDashboard({ supervision }: { supervision: Supervision }): ReactNode {
  const chaptersState = useChapters(supervision);
  // Without chapters, the empty-chapter prompt holds the next action.
  const hasQuickAdd = supervision.status === 'active' && Boolean(chaptersState.data?.length);

  return (
    <Screen header={<GreetingHeader supervision={supervision} />}>
      <ScrollContent>
        <ReadOnlyNotice supervision={supervision}>
          <ContinueSupervisionButton />
        </ReadOnlyNotice>
        <ThesisCard thesisTitle={supervision.thesisTitle} chapters={chaptersState.data}>
          <SupervisorRow lecturerName={supervision.lecturerName} />
        </ThesisCard>
        <DashboardContent supervision={supervision} chaptersState={chaptersState} />
        {hasQuickAdd && <QuickAddSpacer />}
      </ScrollContent>
      {hasQuickAdd && <QuickAddButton supervisionId={supervision.id} />}
    </Screen>
  );
}

export function StudentHome(): ReactNode {
  const { status, data: supervision } = useSelectedSupervision().state;

  // After a sign-in, these load with the supervision and not one round trip later.
  useActiveChapters();
  useOpenMeetings();

  if (status !== 'ready') {
    return (
      <FallbackScreen
        status={status}
        header={<GreetingHeader />}
        skeleton={<DashboardSkeleton />}
      />
    );
  }

  return supervision ? (
    <StudentDashboard key={supervision.id} supervision={supervision} />
  ) : (
    <FirstLinkScreen />
  );
}
