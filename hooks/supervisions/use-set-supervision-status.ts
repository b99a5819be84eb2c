import { useTranslation } from 'react-i18next';

import type { Supervision, SupervisionStatus } from '@/domain/supervisions/supervision';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import { useAction, type Action } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useConfirmation } from '@/hooks/use-confirmation';
import { assertOnline } from '@/lib/connectivity';
import { signalSuccess } from '@/lib/feedback';

/** Completes, archives or reactivates `supervision` after a confirmation. */
export function useSetSupervisionStatus(supervision: Supervision): Action<SupervisionStatus> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const setSupervisionStatus = useCommand('setSupervisionStatus');
  const name = useCounterpartName(supervision.id);
  const hasDeletedMember = supervision.deletedMemberIds.length > 0;

  return useAction(
    async (status: SupervisionStatus) => {
      assertOnline();

      const isConfirmed = await requestConfirmation({
        title: t(`supervisions.setStatus.${status}.title`),
        message: t(`supervisions.setStatus.${status}.message`, { name }),
        confirmLabel: t(`supervisions.setStatus.${status}.confirm`),
        isDestructive: status === 'archived',
      });

      if (isConfirmed) {
        await setSupervisionStatus({ supervisionId: supervision.id, status });
        signalSuccess(t(`supervisions.setStatus.${status}.success`));
      }
    },
    {
      reasonMessages: {
        already_exists: t('supervisions.reactivation.alreadyLinked', { name }),
        limit_exceeded: t('supervisions.reactivation.limitReached', { name }),
        // A supervision that is already active gives the same reason.
        invalid_state: hasDeletedMember
          ? t('supervisions.reactivation.accountDeleted', { name })
          : undefined,
      },
    },
  );
}
