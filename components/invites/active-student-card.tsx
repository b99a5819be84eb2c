import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Supervision } from '@/domain/supervisions/supervision';
import { joinMetadata } from '@/lib/format-text';

export const ActiveStudentCard = memo(function ActiveStudentCard({
  supervision,
}: {
  supervision: Supervision;
}): ReactNode {
  const { t } = useTranslation();
  const { id, studentName, studentIdNumber, createdAt } = supervision;

  return (
    <Card onPress={() => router.navigate(`/supervisions/${id}`)}>
      <Row>
        <Avatar fullName={studentName} />
        <Column fill>
          <Text variant="cardTitle">{studentName}</Text>
          <Text variant="metadata">
            {joinMetadata(studentIdNumber, t('invites.joined', { createdAt }))}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
});
