import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';

export const DaySeparator = memo(function DaySeparator({
  timestamp,
}: {
  timestamp: number;
}): ReactNode {
  const { formatDayHeading } = useDateFormat();

  return (
    <Text role="heading" variant="label" color="foregroundMuted" align="center" style={styles.day}>
      {formatDayHeading(timestamp)}
    </Text>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
