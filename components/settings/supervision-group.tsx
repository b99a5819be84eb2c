import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/settings-group';
import type { Role } from '@/domain/accounts/user';
import type { Supervision } from '@/domain/supervisions/supervision';

interface SupervisionGroupProps {
  userRole: Role;
  supervisions: Supervision[];
}

export function SupervisionGroup({ userRole, supervisions }: SupervisionGroupProps): ReactNode {
  const { t } = useTranslation();

  if (userRole === 'lecturer') {
    return (
      <SettingsGroup
        title={t('settings.groups.supervision')}
        items={[
          {
            icon: 'person-add-outline',
            title: t('invites.title'),
            subtitle: t('settings.invitesHint'),
            onPress: () => router.push('/invites'),
          },
          {
            icon: 'time-outline',
            title: t('officeHours.title'),
            subtitle: t('settings.officeHoursHint'),
            onPress: () => router.push('/office-hours'),
          },
        ]}
      />
    );
  }

  const activeCount = supervisions.filter(({ status }) => status === 'active').length;

  return (
    activeCount === 1 && (
      <SettingsGroup
        title={t('settings.groups.supervision')}
        items={[
          {
            icon: 'person-add-outline',
            title: t('settings.addSecondSupervisor'),
            subtitle: t('settings.addSecondSupervisorHint'),
            onPress: () => router.push('/supervisions/new'),
          },
        ]}
      />
    )
  );
}
