import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/ui/header';
import { IconAction } from '@/components/ui/icon-action';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditLog } from '@/hooks/supervision-log/use-can-edit-log';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';

export function LogHeader({ supervision }: { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const counterpartName = useCounterpartName(supervision.id);
  const canEditLog = useCanEditLog(supervision);

  return (
    <DetailHeader title={t('supervisionLog.title')} subtitle={counterpartName}>
      {canEditLog && (
        <>
          <IconAction
            icon="options-outline"
            label={t('supervisionLog.changeRequiredCount')}
            onPress={() => router.navigate(`/supervisions/${supervision.id}/log/required-count`)}
          />
          <IconAction
            icon="add"
            label={t('supervisionLog.addConsultation')}
            onPress={() => router.navigate(`/supervisions/${supervision.id}/log/new`)}
          />
        </>
      )}
    </DetailHeader>
  );
}
