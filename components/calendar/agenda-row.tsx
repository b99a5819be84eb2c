import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEntryColor } from '@/components/calendar/entry-dot';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useDateFormat } from '@/hooks/use-date-format';
import type { EntryType } from '@/lib/calendar/calendar-entries';

interface AgendaRowProps {
  type: EntryType;
  startAt: number;
  endAt?: number;
  title: string | undefined;
  subtitle: string;
  onPress: () => void;
}

export function AgendaRow({
  type,
  startAt,
  endAt,
  title,
  subtitle,
  onPress,
}: AgendaRowProps): ReactNode {
  const { colors } = useTheme();
  const { formatTimestamp } = useDateFormat();

  return (
    <Touchable onPress={onPress} style={[styles.row, { borderColor: colors.divider }]}>
      <Row>
        <Column style={styles.times}>
          <Text variant="cardTitle">{formatTimestamp(startAt, 'time')}</Text>
          {endAt !== undefined && <Text variant="metadata">{formatTimestamp(endAt, 'time')}</Text>}
        </Column>
        <View style={[styles.statusIndicator, { backgroundColor: colors[getEntryColor(type)] }]} />
        <Column fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="metadata" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md, borderBottomWidth: SIZES.border },
  times: { minWidth: SIZES.touchTarget },
  statusIndicator: {
    alignSelf: 'stretch',
    width: SIZES.statusIndicator,
    borderRadius: RADII.round,
  },
});
