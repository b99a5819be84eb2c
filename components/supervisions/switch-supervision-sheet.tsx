import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupervisionOption } from '@/components/supervisions/supervision-option';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MAX_ACTIVE_SUPERVISION_COUNT, type Supervision } from '@/domain/supervisions/supervision';
import { useSelectedSupervision } from '@/hooks/supervisions/use-supervisions';
import { partitionSupervisions } from '@/lib/supervisions/partition-supervisions';

export function SwitchSupervisionSheet({
  supervisions,
}: {
  supervisions: Supervision[];
}): ReactNode {
  const { t } = useTranslation();
  const { state, setSelectedId } = useSelectedSupervision();
  const { activeSupervisions, endedSupervisions } = partitionSupervisions(supervisions);

  function switchSupervision(supervisionId: string): void {
    setSelectedId(supervisionId);
    router.dismissTo('/');
  }

  return (
    <Sheet
      title={t('supervisions.switchTitle')}
      size="compact"
      footer={
        activeSupervisions.length < MAX_ACTIVE_SUPERVISION_COUNT ? (
          <Button
            variant="outlined"
            icon="link"
            label={t('supervisions.linkNew')}
            onPress={() => router.replace('/supervisions/new')}
          />
        ) : (
          <Text variant="metadata">{t('supervisions.link.limitReached')}</Text>
        )
      }
    >
      <Column role="radiogroup" aria-label={t('supervisions.switchTitle')} gap="sm">
        {[...activeSupervisions, ...endedSupervisions].map((supervision) => (
          <SupervisionOption
            key={supervision.id}
            supervision={supervision}
            isSelected={supervision.id === state.data?.id}
            onSelect={switchSupervision}
          />
        ))}
      </Column>
    </Sheet>
  );
}
