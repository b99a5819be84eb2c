import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function NewInviteCard(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card variant="hero">
      <Text>{t('invites.instructions')}</Text>
      <Button
        icon="add"
        label={t('invites.newCode')}
        onPress={() => router.navigate('/invites/new')}
      />
    </Card>
  );
}
