import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/settings-group';
import { useSignOut } from '@/hooks/accounts/use-sign-out';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <SettingsGroup
      title={t('settings.groups.account')}
      items={[
        {
          icon: 'log-out-outline',
          title: t('auth.signOut'),
          isDestructive: true,
          isBusy: signOut.isPending,
          onPress: signOut.runAction,
        },
        {
          icon: 'trash-outline',
          title: t('settings.deletion.title'),
          onPress: () => router.navigate('/settings/delete-account'),
        },
      ]}
    />
  );
}
