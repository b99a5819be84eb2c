import * as Progress from '@rn-primitives/progress';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { DURATIONS_MS, RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { convertToPercent } from '@/lib/files/format-file';

interface UploadProgressProps {
  fileName: string;
  /** From 0 to 1. */
  fraction: number;
  /** Omit it while the upload cannot be cancelled. */
  onCancel?: () => void;
}

function AnimatedIndicator({ fraction }: { fraction: number }): ReactNode {
  const { colors, isMotionReduced } = useTheme();
  const [scaleX] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: fraction,
      duration: isMotionReduced ? 0 : DURATIONS_MS.normal,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [fraction, isMotionReduced, scaleX]);

  return (
    <Progress.Indicator>
      <Animated.View
        style={[styles.indicator, { backgroundColor: colors.primary, transform: [{ scaleX }] }]}
      />
    </Progress.Indicator>
  );
}

export function UploadProgress({ fileName, fraction, onCancel }: UploadProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = convertToPercent(fraction);

  return (
    <Column gap="sm">
      <Row style={styles.summary}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="metadata">{t('files.uploadPercent', { percent })}</Text>
        </Column>
        {onCancel && (
          <Button
            variant="text"
            label={t('common.cancel')}
            accessibleLabel={t('files.cancelUpload')}
            onPress={onCancel}
          />
        )}
      </Row>
      <Column style={[styles.track, { backgroundColor: colors.divider }]}>
        <Progress.Root value={percent} aria-label={t('files.uploadLabel', { fileName })}>
          <AnimatedIndicator fraction={fraction} />
        </Progress.Root>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZES.touchTarget },
  track: { borderRadius: RADII.round, overflow: 'hidden' },
  indicator: { height: SIZES.progressBar, transformOrigin: 'left' },
});
