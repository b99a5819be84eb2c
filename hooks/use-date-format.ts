import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { formatDate, type DateStyle } from '@/locales/format-date';
import type { Locale } from '@/locales/locale';

interface DateFormat {
  formatTimestamp: (timestamp: number, style: DateStyle) => string;
  /** `Today`, `Friday, 8 January` or `Monday, 7 December 2026`. */
  formatDayHeading: (timestamp: number) => string;
  /** `Today, 08:12`, `Wed 13 Jan, 10:00` or `7 Dec 2026, 11:02`. */
  formatDayAndTime: (timestamp: number) => string;
}

/** Formats times in the app's language and the phone's time zone. */
export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const now = useNow();

  function formatTimestamp(timestamp: number, style: DateStyle): string {
    return formatDate(timestamp, style, i18n.language as Locale);
  }

  function formatDay(timestamp: number, style: DateStyle, otherYearStyle: DateStyle): string {
    switch (differenceInCalendarDays(timestamp, now)) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatTimestamp(timestamp, isSameYear(timestamp, now) ? style : otherYearStyle);
    }
  }

  return {
    formatTimestamp,
    formatDayHeading: (timestamp) => formatDay(timestamp, 'longDate', 'longDateYear'),
    formatDayAndTime: (timestamp) =>
      `${formatDay(timestamp, 'weekdayDate', 'dateYear')}, ${formatTimestamp(timestamp, 'time')}`,
  };
}
