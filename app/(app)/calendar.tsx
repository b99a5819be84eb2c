import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MonthView } from '@/components/calendar/month-view';
import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { useCounterpartName } from '@/hooks/supervisions/use-counterpart-name';
import { useNow } from '@/hooks/use-now';
import { parseDayKey } from '@/lib/calendar/day-key';

export default function CalendarRoute(): ReactNode {
  const { date, supervisionId } = useLocalSearchParams<{ date?: string; supervisionId?: string }>();
  const counterpartName = useCounterpartName(supervisionId ?? '');
  const now = useNow();

  const linkedDay = parseDayKey(String(date));
  const monthView = (
    <MonthView
      initialDay={Number.isNaN(linkedDay) ? now : linkedDay}
      supervisionId={supervisionId}
      subtitle={counterpartName}
    />
  );

  return supervisionId === undefined ? (
    monthView
  ) : (
    <SupervisionRoute>{() => monthView}</SupervisionRoute>
  );
}
