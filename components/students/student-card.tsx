import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ChapterProgressBar } from '@/components/chapters/chapter-progress-bar';
import { StudentStatusRow } from '@/components/students/student-status-row';
import { SupervisionStatusBadge } from '@/components/supervisions/supervision-status-badge';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { calculateProgressPercent } from '@/domain/chapters/chapter-progress';
import type { StudentSummary } from '@/lib/students/student-summaries';

interface StudentCardProps {
  student: StudentSummary;
}

/** A change to one student rebuilds every summary, so references cannot be compared. */
function arePropsEqual(previous: StudentCardProps, next: StudentCardProps): boolean {
  return replaceEqualDeep(previous.student, next.student) === previous.student;
}

export const StudentCard = memo(function StudentCard({ student }: StudentCardProps): ReactNode {
  const { id, status, studentName, studentIdNumber, thesisTitle, chapters } = student;
  const isActive = status === 'active';

  return (
    <Card onPress={() => router.navigate(`/supervisions/${id}`)}>
      <Row>
        <Avatar fullName={studentName} />
        <Column fill>
          <Text variant="cardTitle">{studentName}</Text>
          <Text variant="metadata" numberOfLines={1}>
            {thesisTitle}
          </Text>
        </Column>
        {isActive && <Text variant="section">{calculateProgressPercent(chapters)}%</Text>}
      </Row>
      {isActive ? (
        <>
          <ChapterProgressBar chapters={chapters} />
          <StudentStatusRow student={student} />
        </>
      ) : (
        <Row gap="sm" justify="space-between" wrap>
          <SupervisionStatusBadge status={status} />
          <Text variant="metadata">{studentIdNumber}</Text>
        </Row>
      )}
    </Card>
  );
}, arePropsEqual);
