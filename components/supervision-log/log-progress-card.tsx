import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { SegmentedBar } from '@/components/ui/segmented-bar';
import { Text } from '@/components/ui/text';

interface LogProgressCardProps {
  signedCount: number;
  requiredCount: number;
}

export function LogProgressCard({ signedCount, requiredCount }: LogProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const remainingCount = requiredCount - signedCount;

  return (
    <Card variant="hero">
      <Row gap="xs" align="baseline" justify="space-between" wrap>
        <Text variant="display">
          {t('supervisionLog.progress', { signedCount, requiredCount })}
        </Text>
        <Text color="foregroundMuted">{t('supervisionLog.progressUnit')}</Text>
      </Row>
      <SegmentedBar
        label={t('supervisionLog.progressSummary', { signedCount, requiredCount })}
        segments={Array.from({ length: requiredCount }, (_, index) =>
          index < signedCount ? 'success' : null,
        )}
      />
      <Text variant="metadata">
        {remainingCount > 0
          ? t('supervisionLog.remaining', { remainingCount })
          : t('supervisionLog.reached')}
      </Text>
    </Card>
  );
}
