import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

export function SupervisorRow({ lecturerName }: { lecturerName: string }): ReactNode {
  const { t } = useTranslation();
  const { data: supervisions = [] } = useSupervisions();

  return (
    <Row gap="sm">
      <Avatar fullName={lecturerName} size="sm" color="surface" />
      <Column fill>
        <Text variant="metadata">{lecturerName}</Text>
      </Column>
      {supervisions.length > 1 && (
        <Button
          variant="text"
          icon="swap-horizontal"
          label={t('dashboard.switch')}
          accessibleLabel={t('supervisions.switch')}
          onPress={() => router.navigate('/supervisions/switch')}
        />
      )}
    </Row>
  );
}
