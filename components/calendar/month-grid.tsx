import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactNode } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';

import { DayCell } from '@/components/calendar/day-cell';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { FIXED_SHAPE_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import type { CalendarEntry, EntriesByDay } from '@/lib/calendar/calendar-entries';
import { formatDayKey, parseDayKey } from '@/lib/calendar/day-key';
import { FIRST_WEEKDAY, formatWeekday, ORDERED_WEEKDAYS } from '@/lib/calendar/weekdays';

// The library reads its theme once, so the colours come from the card and the cells.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: SPACING.xxs };

interface DayMarking {
  selected?: boolean;
  entries?: CalendarEntry[];
}

interface MonthDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date: DateData) => void;
}

interface MonthGridProps {
  selectedDay: number;
  entriesByDay: EntriesByDay;
  onSelectDay: (day: number) => void;
}

function WeekdayNames(): ReactNode {
  const locale = useLocale();

  return (
    <Row aria-hidden gap="none">
      {ORDERED_WEEKDAYS.map((weekday) => (
        <Column key={weekday} fill align="center">
          <Text
            variant="label"
            color="foregroundMuted"
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {formatWeekday(weekday, 'weekday', locale)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function MonthDay({ date, marking, onPress }: MonthDayProps): ReactNode {
  const now = useNow();
  if (!date) {
    return null;
  }

  const day = parseDayKey(date.dateString);

  return (
    <DayCell
      day={day}
      entries={marking?.entries ?? []}
      emphasis={isSameDay(day, now) ? 'tinted' : undefined}
      isSelected={marking?.selected ?? false}
      onPress={() => onPress?.(date)}
    />
  );
}

/** The days of the month that contains `selectedDay`. */
export function MonthGrid({ selectedDay, entriesByDay, onSelectDay }: MonthGridProps): ReactNode {
  const selectedDayKey = formatDayKey(selectedDay);
  const firstDayKey = formatDayKey(startOfMonth(selectedDay).getTime());

  const markedDates: Record<string, DayMarking> = { [selectedDayKey]: { selected: true } };
  for (const [dayKey, entries] of entriesByDay) {
    markedDates[dayKey] = { entries, selected: dayKey === selectedDayKey };
  }

  // The key remounts it for each month: the library announces its own month changes in English.
  return (
    <Calendar
      key={firstDayKey}
      current={firstDayKey}
      firstDay={FIRST_WEEKDAY}
      hideExtraDays
      disableMonthChange
      theme={CALENDAR_THEME}
      markedDates={markedDates}
      customHeader={WeekdayNames}
      dayComponent={MonthDay}
      onDayPress={({ dateString }) => onSelectDay(parseDayKey(dateString))}
    />
  );
}
