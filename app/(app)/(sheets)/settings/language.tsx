import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/settings/option-sheet';
import { useCurrentUser } from '@/contexts/session-context';
import { useCommand } from '@/hooks/use-command';
import { LOCALES } from '@/locales/locale';

export default function LanguageRoute(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useCommand('updateProfile');

  return (
    <OptionSheet
      title={t('settings.language')}
      message={t('settings.languageMessage')}
      options={LOCALES}
      value={user.locale}
      getLabel={(locale) => t('settings.languageName', { lng: locale })}
      onSave={(locale) => updateProfile({ locale })}
    />
  );
}
