import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { Meeting, MeetingVenue } from '@/domain/meetings/meeting';
import { useLocale } from '@/hooks/use-locale';
import { formatDate } from '@/locales/format-date';

interface MeetingFormat {
  /** `10:00–10:30`. */
  formatTimeRange: (interval: Pick<Meeting, 'startAt' | 'endAt'>) => string;
  formatDuration: (durationMin: number) => string;
  /** The location, or the word for a virtual meeting. */
  formatVenue: (venue: MeetingVenue) => string;
}

export function useMeetingFormat(): MeetingFormat {
  const { t } = useTranslation();
  const locale = useLocale();

  return {
    formatTimeRange: ({ startAt, endAt }) =>
      `${formatDate(startAt, 'time', locale)}–${formatDate(endAt, 'time', locale)}`,
    formatDuration: (durationMin) =>
      durationMin === minutesInHour
        ? t('meetings.durationOneHour')
        : t('meetings.durationMinutes', { durationMin }),
    formatVenue: ({ location }) => location ?? t('meetings.mode.virtual'),
  };
}
