import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryDot } from '@/components/calendar/entry-dot';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FIXED_SHAPE_MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useDateFormat } from '@/hooks/use-date-format';
import { selectDotTypes, type CalendarEntry } from '@/lib/calendar/calendar-entries';
import { joinMetadata } from '@/lib/format-text';

interface DayCellProps {
  day: number;
  entries: CalendarEntry[];
  hasWeekday?: boolean;
  emphasis?: 'filled' | 'tinted';
  /** Makes the cell one option of a single choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function DayCell({
  day,
  entries,
  hasWeekday,
  emphasis,
  isSelected,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimestamp, formatDayHeading } = useDateFormat();

  const isFilled = isSelected || emphasis === 'filled';
  const contentColor = isFilled ? 'onPrimary' : undefined;
  const deadlineCount = entries.filter(({ type }) => type === 'deadline').length;
  const meetingCount = entries.length - deadlineCount;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={joinMetadata(
        formatDayHeading(day),
        meetingCount > 0 && t('meetings.calendar.meetingCount', { count: meetingCount }),
        deadlineCount > 0 && t('meetings.calendar.deadlineCount', { count: deadlineCount }),
      )}
      onPress={onPress}
      style={[
        styles.cell,
        emphasis === 'tinted' && { backgroundColor: colors.surfaceTinted },
        isFilled && { backgroundColor: colors.primary },
      ]}
    >
      {hasWeekday && (
        <Text
          variant="label"
          color={contentColor ?? 'foregroundMuted'}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {formatTimestamp(day, 'weekday')}
        </Text>
      )}
      <Text
        variant={hasWeekday ? 'section' : 'cardTitle'}
        color={contentColor}
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {formatTimestamp(day, 'dayOfMonth')}
      </Text>
      <Row gap="xs" style={styles.dots}>
        {selectDotTypes(entries).map((type, index) => (
          <EntryDot key={index} type={type} color={contentColor} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven cells of the full touch width do not fit a 320-point screen.
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minWidth: 0,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  dots: { height: SIZES.dot, marginVertical: SPACING.xxs },
});
