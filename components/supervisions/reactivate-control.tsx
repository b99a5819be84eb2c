import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useSetSupervisionStatus } from '@/hooks/supervisions/use-set-supervision-status';

/** The lecturer's next action on an ended supervision. */
export function ReactivateControl({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const setStatus = useSetSupervisionStatus(supervision);

  if (supervision.deletedMemberIds.includes(supervision.studentId)) {
    return (
      <Text color="neutral">
        {t('supervisions.reactivation.accountDeleted', { name: supervision.studentName })}
      </Text>
    );
  }

  return (
    <Button
      variant="text"
      icon="refresh"
      label={t('supervisions.reactivate')}
      isBusy={setStatus.isPending}
      onPress={() => setStatus.runAction('active')}
    />
  );
}
