import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { DayCell } from '@/components/calendar/day-cell';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCalendarEntries } from '@/hooks/calendar/use-calendar-entries';
import { useNow } from '@/hooks/use-now';
import { getDayEntries } from '@/lib/calendar/calendar-entries';
import { openMonthView } from '@/lib/meetings/meeting-navigation';

/** Seven days from today, for one supervision or, by default, for all. */
export function SupervisionWeek({ supervision }: { supervision?: Supervision }): ReactNode {
  const { entriesByDay } = useCalendarEntries(supervision?.id);
  const now = useNow();

  const days = Array.from({ length: daysInWeek }, (_, index) => addDays(now, index).getTime());

  return (
    <Card padding="xs">
      <Row gap="none">
        {days.map((day, index) => (
          <Column key={index} fill>
            <DayCell
              day={day}
              entries={getDayEntries(entriesByDay, day)}
              hasWeekday
              emphasis={index === 0 ? 'filled' : undefined}
              onPress={() => openMonthView(day, supervision?.id)}
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
