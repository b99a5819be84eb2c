import { TZDate } from '@date-fns/tz/date';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';

import type { Locale } from './locale';

const DATE_LOCALES = { en: enUS, id };

export const DATE_PATTERNS = {
  time: 'HH:mm',
  dayOfMonth: 'd',
  weekday: 'EEE',
  longWeekday: 'EEEE',
  date: 'd MMM',
  dateYear: 'd MMM yyyy',
  dateTime: 'd MMM, HH:mm',
  weekdayDate: 'EEE d MMM',
  weekdayDateTime: 'EEE d MMM, HH:mm',
  longDate: 'EEEE, d MMMM',
  longDateYear: 'EEEE, d MMMM yyyy',
  longDateTime: 'EEEE d MMMM, HH:mm',
  monthYear: 'MMMM yyyy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** `timeZone` defaults to the device's. */
export function formatDate(
  timestamp: number,
  style: DateStyle,
  locale: Locale,
  timeZone?: string,
): string {
  const date = timeZone ? new TZDate(timestamp, timeZone) : timestamp;
  return format(date, DATE_PATTERNS[style], { locale: DATE_LOCALES[locale] });
}
