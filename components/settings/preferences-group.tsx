import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/settings-group';
import { useTheme } from '@/contexts/theme-context';
import type { User } from '@/domain/accounts/user';
import { formatReminderLead } from '@/lib/accounts/reminder-lead';

export function PreferencesGroup({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { themeMode } = useTheme();

  return (
    <SettingsGroup
      title={t('settings.groups.preferences')}
      items={[
        {
          icon: 'alarm-outline',
          title: t('settings.reminder.title'),
          subtitle: formatReminderLead(t, user.reminderLeadMin),
          onPress: () => router.navigate('/settings/reminder'),
        },
        {
          icon: 'globe-outline',
          title: t('settings.language'),
          subtitle: t('settings.languageName'),
          onPress: () => router.navigate('/settings/language'),
        },
        {
          icon: 'contrast-outline',
          title: t('settings.theme'),
          subtitle: t(`settings.themeModes.${themeMode}`),
          onPress: () => router.navigate('/settings/theme'),
        },
      ]}
    />
  );
}
