import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, type SettingsItemProps } from '@/components/settings/settings-group';
import { MAX_ACTIVE_SUPERVISION_COUNT } from '@/domain/supervisions/supervision';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';
import { partitionSupervisions } from '@/lib/supervisions/partition-supervisions';

export function LecturerSupervisionGroup(): ReactNode {
  const { t } = useTranslation();

  return (
    <SettingsGroup
      title={t('settings.groups.supervision')}
      items={[
        {
          icon: 'person-add-outline',
          title: t('invites.title'),
          subtitle: t('settings.invitesHint'),
          onPress: () => router.navigate('/invites'),
        },
        {
          icon: 'time-outline',
          title: t('officeHours.title'),
          subtitle: t('settings.officeHoursHint'),
          onPress: () => router.navigate('/office-hours'),
        },
      ]}
    />
  );
}

/** Renders nothing for an unlinked student, whose Home is the link form. */
export function StudentSupervisionGroup(): ReactNode {
  const { t } = useTranslation();
  const { data: supervisions = [] } = useSupervisions();
  const activeCount = partitionSupervisions(supervisions).activeSupervisions.length;

  if (supervisions.length === 0) {
    return null;
  }

  const linkItem: SettingsItemProps = {
    icon: 'person-add-outline',
    title: activeCount === 0 ? t('supervisions.linkNew') : t('settings.addSecondSupervisor'),
    subtitle: t('settings.linkHint'),
    onPress: () => router.navigate('/supervisions/new'),
  };
  const switchItem: SettingsItemProps = {
    icon: 'people-outline',
    title: t('supervisions.switchTitle'),
    subtitle: t('settings.switchHint'),
    onPress: () => router.navigate('/supervisions/switch'),
  };

  return (
    <SettingsGroup
      title={t('settings.groups.supervision')}
      items={[activeCount < MAX_ACTIVE_SUPERVISION_COUNT ? linkItem : switchItem]}
    />
  );
}
