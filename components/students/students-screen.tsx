import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/notification-bell';
import { NoStudentsPlaceholder } from '@/components/students/no-students-placeholder';
import { StudentList } from '@/components/students/student-list';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { TabHeader } from '@/components/ui/header';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { SIZES } from '@/constants/theme';
import { useStudentSummaries } from '@/hooks/students/use-student-summaries';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';

function StudentsHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const now = useNow();

  return (
    <TabHeader title={t('tabs.students')} subtitle={formatTimestamp(now, 'longDate')}>
      <IconAction
        icon="person-add-outline"
        label={t('invites.title')}
        onPress={() => router.navigate('/invites')}
      />
      <NotificationBell />
    </TabHeader>
  );
}

function StudentsSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={SIZES.textArea} />
      <SkeletonBlock height={SIZES.control} />
      <SkeletonRows />
    </>
  );
}

export function StudentsScreen(): ReactNode {
  const { status, data: students } = useStudentSummaries();

  if (!students) {
    return (
      <FallbackScreen status={status} header={<StudentsHeader />} skeleton={<StudentsSkeleton />} />
    );
  }

  return (
    <Screen header={<StudentsHeader />}>
      {students.length > 0 ? (
        <StudentList students={students} />
      ) : (
        <ScrollContent>
          <NoStudentsPlaceholder />
        </ScrollContent>
      )}
    </Screen>
  );
}
