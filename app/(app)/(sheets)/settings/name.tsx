import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFieldSheet } from '@/components/settings/profile-field-sheet';

export default function NameRoute(): ReactNode {
  const { t } = useTranslation();

  return (
    <ProfileFieldSheet
      fieldName="fullName"
      title={t('settings.changeName')}
      label={t('auth.fullName')}
      autoCapitalize="words"
    />
  );
}
