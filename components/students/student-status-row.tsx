import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Meeting } from '@/domain/meetings/meeting';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinMetadata } from '@/lib/format-text';
import { isStudentInactive, type StudentSummary } from '@/lib/students/student-summaries';

function NextMeetingLabel({ meeting }: { meeting: Meeting | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();

  return (
    <Row gap="xs" style={styles.nextMeeting}>
      <Icon
        name={meeting?.mode === 'virtual' ? 'videocam-outline' : 'calendar-outline'}
        size="sm"
      />
      <Text variant="metadata">
        {meeting
          ? joinMetadata(
              meeting.status === 'requested' && t('students.requested'),
              formatDayAndTime(meeting.startAt),
            )
          : t('students.noMeeting')}
      </Text>
    </Row>
  );
}

/** An active student's drafts to review, reasons to be at risk and next meeting. */
export function StudentStatusRow({ student }: { student: StudentSummary }): ReactNode {
  const { t } = useTranslation();
  const { unreviewedDraftCount, overdueRevisionCount, inactiveDayCount, nextMeeting } = student;

  return (
    <Row gap="sm" wrap>
      {unreviewedDraftCount > 0 && (
        <Badge
          variant="info"
          icon="document-text"
          label={t('students.toReview', { unreviewedDraftCount })}
        />
      )}
      {overdueRevisionCount > 0 && (
        <Badge
          variant="danger"
          icon="alarm"
          label={t('students.overdue', { count: overdueRevisionCount })}
        />
      )}
      {isStudentInactive(student) && (
        <Badge
          variant="danger"
          icon="alert-circle"
          label={t('students.inactive', { inactiveDayCount })}
        />
      )}
      <NextMeetingLabel meeting={nextMeeting} />
    </Row>
  );
}

const styles = StyleSheet.create({
  nextMeeting: { marginLeft: 'auto', maxWidth: '100%' },
});
