import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Placeholder } from '@/components/ui/placeholder';

/** The list is opened below the sheet, because it shows the generated code. */
function openNewInvite(): void {
  router.navigate('/invites');
  router.navigate('/invites/new');
}

export function NoStudentsPlaceholder(): ReactNode {
  const { t } = useTranslation();

  return (
    <Placeholder
      icon="people-outline"
      title={t('students.noActiveTitle')}
      message={t('students.noActiveMessage')}
    >
      <Button icon="person-add-outline" label={t('students.invite')} onPress={openNewInvite} />
    </Placeholder>
  );
}
