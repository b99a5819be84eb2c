import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountGroup } from '@/components/settings/account-group';
import { PreferencesGroup } from '@/components/settings/preferences-group';
import { ProfileCard } from '@/components/settings/profile-card';
import { ProfileGroup } from '@/components/settings/profile-group';
import { PushPermissionNotice } from '@/components/settings/push-permission-notice';
import {
  LecturerSupervisionGroup,
  StudentSupervisionGroup,
} from '@/components/settings/supervision-group';
import { DetailHeader, TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/contexts/session-context';
import { useIsUnlinkedStudent } from '@/hooks/accounts/use-is-unlinked-student';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();

  // An unlinked student has no tab bar to leave by.
  const Header = useIsUnlinkedStudent() ? DetailHeader : TabHeader;

  return (
    <Screen header={<Header title={t('tabs.settings')} />}>
      <ScrollContent gap="xl">
        <ProfileCard user={user} />
        <PushPermissionNotice />
        <ProfileGroup user={user} />
        {user.role === 'student' ? <StudentSupervisionGroup /> : <LecturerSupervisionGroup />}
        <PreferencesGroup user={user} />
        <AccountGroup />
        <Text variant="metadata" align="center">
          {t('settings.appVersion', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
