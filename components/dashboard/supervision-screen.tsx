import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DashboardContent } from '@/components/dashboard/dashboard-content';
import { ThesisCard } from '@/components/dashboard/thesis-card';
import { ReactivateControl } from '@/components/supervisions/reactivate-control';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { SupervisionMenu } from '@/components/supervisions/supervision-menu';
import { DetailHeader } from '@/components/ui/header';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useChapters } from '@/hooks/chapters/use-chapters';
import { useUnreadCountsByThread } from '@/hooks/chat/use-unread-message-count';

/** The lecturer's review mode. A student reaches it from a notification or from History. */
export function SupervisionScreen({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const isLecturer = useCurrentUser().role === 'lecturer';
  const chaptersState = useChapters(supervision);
  const unreadCount = useUnreadCountsByThread().get(supervision.id);

  return (
    <Screen
      header={
        <DetailHeader
          title={isLecturer ? supervision.studentName : supervision.lecturerName}
          subtitle={isLecturer ? supervision.studentIdNumber : supervision.lecturerIdNumber}
        >
          <IconAction
            icon="chatbubble-outline"
            label={t('dashboard.openChat')}
            unreadCount={unreadCount}
            onPress={() => router.navigate(`/supervisions/${supervision.id}/chat`)}
          />
          <SupervisionMenu supervision={supervision} />
        </DetailHeader>
      }
    >
      <ScrollContent>
        <ReadOnlyNotice supervision={supervision}>
          {isLecturer && <ReactivateControl supervision={supervision} />}
        </ReadOnlyNotice>
        <ThesisCard thesisTitle={supervision.thesisTitle} chapters={chaptersState.data} />
        <DashboardContent supervision={supervision} chaptersState={chaptersState} />
      </ScrollContent>
    </Screen>
  );
}
