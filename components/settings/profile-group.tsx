import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/settings-group';
import type { User } from '@/domain/accounts/user';

export function ProfileGroup({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();

  return (
    <SettingsGroup
      title={t('settings.groups.profile')}
      items={[
        {
          icon: 'person-outline',
          title: t('auth.fullName'),
          subtitle: user.fullName,
          onPress: () => router.navigate('/settings/name'),
        },
        {
          icon: 'id-card-outline',
          title: t(`auth.idNumbers.${user.role}`),
          subtitle: user.idNumber,
          onPress: () => router.navigate('/settings/id-number'),
        },
      ]}
    />
  );
}
