import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFieldSheet } from '@/components/settings/profile-field-sheet';
import { useCurrentUser } from '@/contexts/session-context';

export default function IdNumberRoute(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return (
    <ProfileFieldSheet
      fieldName="idNumber"
      title={t('settings.changeIdNumber')}
      label={t(`auth.idNumbers.${role}`)}
      autoCapitalize="characters"
    />
  );
}
