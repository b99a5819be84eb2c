import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { SCHEDULED_MEETING_STATUSES, type Meeting } from '@/domain/meetings/meeting';
import type { DateStyle } from '@/locales/format-date';

/** Returns null for a meeting scheduled in the seven days from today: its date tile is enough. */
export function selectSummaryDateStyle(
  { startAt, status }: Meeting,
  now: number,
): DateStyle | null {
  const dayOffset = differenceInCalendarDays(startAt, now);
  if (SCHEDULED_MEETING_STATUSES.includes(status) && dayOffset >= 0 && dayOffset < daysInWeek) {
    return null;
  }

  return isSameYear(startAt, now) ? 'date' : 'dateYear';
}
