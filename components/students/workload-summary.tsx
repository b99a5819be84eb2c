import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FIXED_SHAPE_MAX_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useMeetingRequestCount } from '@/hooks/meetings/use-request-count';
import { useReviewCount } from '@/hooks/reviews/use-review-count';

interface CountButtonProps {
  count: number;
  label: string;
  onPress: () => void;
}

interface WorkloadSummaryProps {
  atRiskCount: number;
  onShowAtRisk: () => void;
}

function CountButton({ count, label, onPress }: CountButtonProps): ReactNode {
  return (
    <Touchable aria-label={`${count} ${label}`} style={styles.countButton} onPress={onPress}>
      <Text variant="screenTitle" align="center">
        {count}
      </Text>
      <Text variant="metadata" align="center" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function WorkloadSummary({ atRiskCount, onShowAtRisk }: WorkloadSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reviewCount = useReviewCount();
  const requestCount = useMeetingRequestCount();
  const divider = <View style={{ width: SIZES.border, backgroundColor: colors.divider }} />;

  return (
    <Card variant="hero" padding="xs">
      <Row gap="xs" align="stretch" style={styles.counts}>
        <CountButton
          count={reviewCount}
          label={t('students.reviewCountLabel', { count: reviewCount })}
          onPress={() => router.navigate('/reviews')}
        />
        {divider}
        <CountButton
          count={requestCount}
          label={t('students.requestCountLabel', { count: requestCount })}
          onPress={() => router.navigate('/meetings')}
        />
        {divider}
        <CountButton
          count={atRiskCount}
          label={t('students.atRiskCountLabel', { count: atRiskCount })}
          onPress={onShowAtRisk}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { paddingVertical: SPACING.sm },
  countButton: { flex: 1, justifyContent: 'flex-start' },
});
