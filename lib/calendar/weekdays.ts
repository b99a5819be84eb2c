import { setDay } from 'date-fns/setDay';

import { formatDate } from '@/locales/format-date';
import type { Locale } from '@/locales/locale';

/** Monday, as `Date.getDay` numbers it. */
export const FIRST_WEEKDAY = 1;

export const ORDERED_WEEKDAYS = [FIRST_WEEKDAY, 2, 3, 4, 5, 6, 0];

export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'longWeekday',
  locale: Locale,
): string {
  return formatDate(setDay(0, weekday).getTime(), style, locale);
}
