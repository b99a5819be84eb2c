import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteStudentButton } from '@/components/invites/invite-student-button';
import { Placeholder } from '@/components/ui/placeholder';

export function NoStudentsPlaceholder(): ReactNode {
  const { t } = useTranslation();

  return (
    <Placeholder
      icon="people-outline"
      title={t('students.noActiveTitle')}
      message={t('students.noActiveMessage')}
    >
      <InviteStudentButton />
    </Placeholder>
  );
}
