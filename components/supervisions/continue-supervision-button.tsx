import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useSelectedSupervision, useSupervisions } from '@/hooks/supervisions/use-supervisions';

/** The student's next action on an ended supervision: select an active one, or link a new one. */
export function ContinueSupervisionButton(): ReactNode {
  const { t } = useTranslation();
  const { setSelectedId } = useSelectedSupervision();
  const activeSupervision = useSupervisions().data?.find(({ status }) => status === 'active');

  return activeSupervision ? (
    <Button
      variant="text"
      label={t('supervisions.openActive')}
      onPress={() => setSelectedId(activeSupervision.id)}
    />
  ) : (
    <Button
      variant="text"
      label={t('supervisions.linkNew')}
      onPress={() => router.navigate('/supervisions/new')}
    />
  );
}
