import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEETING_STATUS_STYLES } from '@/components/meetings/meeting-status-badge';
import { RADII, SIZES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { EntryType } from '@/lib/calendar/calendar-entries';

export function getEntryColor(type: EntryType): ColorName {
  return type === 'deadline' ? 'warning' : MEETING_STATUS_STYLES[type].variant;
}

/** A circle for a meeting, and a diamond for a deadline, which shares the colour of a request. */
export function EntryDot({ type, color }: { type: EntryType; color?: ColorName }): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.dot,
        type === 'deadline' ? styles.diamond : styles.circle,
        { backgroundColor: colors[color ?? getEntryColor(type)] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: SIZES.dot, height: SIZES.dot },
  circle: { borderRadius: RADII.round },
  diamond: { transform: [{ rotate: '45deg' }] },
});
