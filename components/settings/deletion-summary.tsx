import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import type { Role } from '@/domain/accounts/user';

export function DeletionSummary({ userRole }: { userRole: Role }): ReactNode {
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <Notice
        variant="danger"
        icon="trash-outline"
        title={t('settings.deletion.removedTitle')}
        message={t(`settings.deletion.removed.${userRole}`)}
      />
      <Notice
        variant="neutral"
        icon="archive-outline"
        title={t(`settings.deletion.retainedTitle.${userRole}`)}
        message={t('settings.deletion.retained')}
      />
    </Column>
  );
}
