import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

/** The list is opened below the sheet, because it shows the generated code. */
function openNewInvite(): void {
  router.navigate('/invites');
  router.navigate('/invites/new');
}

export function InviteStudentButton(): ReactNode {
  const { t } = useTranslation();
  return <Button icon="person-add-outline" label={t('students.invite')} onPress={openNewInvite} />;
}
