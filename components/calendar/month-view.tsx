import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayAgenda } from '@/components/calendar/day-agenda';
import { EntryLegend } from '@/components/calendar/entry-legend';
import { MonthGrid } from '@/components/calendar/month-grid';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { DetailHeader } from '@/components/ui/header';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useMonthEntries } from '@/hooks/calendar/use-month-entries';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import { getDayEntries } from '@/lib/calendar/calendar-entries';

interface MonthViewProps {
  initialDay: number;
  /** Defaults to every supervision. */
  supervisionId?: string;
  subtitle?: string;
}

export function MonthView({ initialDay, supervisionId, subtitle }: MonthViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp, formatDayHeading } = useDateFormat();
  const [selectedDay, setSelectedDay] = useState(initialDay);
  const { status, entriesByDay } = useMonthEntries(selectedDay, supervisionId);
  const now = useNow();

  return (
    <Screen header={<DetailHeader title={t('meetings.calendar.title')} subtitle={subtitle} />}>
      <ScrollContent>
        <Card padding="xs" gap="xs">
          <Row justify="space-between">
            <IconAction
              icon="chevron-back"
              label={t('meetings.calendar.previousMonth')}
              onPress={() => setSelectedDay(addMonths(selectedDay, -1).getTime())}
            />
            <Text role="heading" aria-live="polite" variant="section" align="center">
              {formatTimestamp(selectedDay, 'monthYear')}
            </Text>
            <IconAction
              icon="chevron-forward"
              label={t('meetings.calendar.nextMonth')}
              onPress={() => setSelectedDay(addMonths(selectedDay, 1).getTime())}
            />
          </Row>
          <MonthGrid
            selectedDay={selectedDay}
            entriesByDay={entriesByDay}
            onSelectDay={setSelectedDay}
          />
        </Card>
        <EntryLegend />
        <SectionHeading title={formatDayHeading(selectedDay)}>
          {!isSameDay(selectedDay, now) && (
            <Button
              variant="text"
              label={t('meetings.calendar.goToToday')}
              onPress={() => setSelectedDay(now)}
            />
          )}
        </SectionHeading>
        <DayAgenda
          status={status}
          entries={getDayEntries(entriesByDay, selectedDay)}
          hasNames={supervisionId === undefined}
        />
      </ScrollContent>
    </Screen>
  );
}
