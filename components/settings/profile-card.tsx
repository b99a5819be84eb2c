import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { User } from '@/domain/accounts/user';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card variant="hero">
      <Row gap="lg">
        <Avatar fullName={user.fullName} size="lg" color="surface" />
        <Column fill gap="xxs">
          <Text variant="overline" color="primary">
            {t(`auth.roles.${user.role}`)}
          </Text>
          <Text variant="section">{user.fullName}</Text>
        </Column>
      </Row>
      <Divider />
      <Row gap="sm">
        <Icon name="mail-outline" size="sm" />
        <Text variant="metadata">{user.email}</Text>
      </Row>
    </Card>
  );
}
