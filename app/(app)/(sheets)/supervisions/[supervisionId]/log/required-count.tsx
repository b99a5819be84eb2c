import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { TextFormSheet } from '@/components/ui/text-form-sheet';
import { requiredLogEntryCountSchema } from '@/domain/supervision-log/log-commands';
import { useCommand } from '@/hooks/use-command';

const requiredCountTextSchema = z
  .string()
  .transform(Number)
  .pipe(requiredLogEntryCountSchema)
  .transform(String);

export default function RequiredLogEntryCountRoute(): ReactNode {
  const { t } = useTranslation();
  const setRequiredLogEntryCount = useCommand('setRequiredLogEntryCount');

  return (
    <SupervisionRoute requiredRole="lecturer">
      {(supervision) => (
        <TextFormSheet
          title={t('supervisionLog.requiredCountTitle')}
          label={t('supervisionLog.requiredCount')}
          hint={t('supervisionLog.requiredCountHint')}
          inputMode="numeric"
          initialText={String(supervision.requiredLogEntryCount)}
          schema={requiredCountTextSchema}
          submitLabel={t('common.save')}
          onSubmit={(text) =>
            setRequiredLogEntryCount({
              supervisionId: supervision.id,
              requiredLogEntryCount: Number(text),
            })
          }
        />
      )}
    </SupervisionRoute>
  );
}
