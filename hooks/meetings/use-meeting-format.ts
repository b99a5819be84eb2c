import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { Meeting, MeetingVenue } from '@/domain/meetings/meeting';
import { useDateFormat } from '@/hooks/use-date-format';

type Interval = Pick<Meeting, 'startAt' | 'endAt'>;

interface MeetingFormat {
  /** `10:00–10:30`. */
  formatTimeRange: (interval: Interval) => string;
  /** `Wed 13 Jan, 10:00–10:30`. */
  formatDayAndTimeRange: (interval: Interval) => string;
  formatDuration: (durationMin: number) => string;
  /** The location, or the word for a virtual meeting. */
  formatVenue: (venue: MeetingVenue) => string;
}

export function useMeetingFormat(): MeetingFormat {
  const { t } = useTranslation();
  const { formatTimestamp, formatDayAndTime } = useDateFormat();

  return {
    formatTimeRange: ({ startAt, endAt }) =>
      `${formatTimestamp(startAt, 'time')}–${formatTimestamp(endAt, 'time')}`,
    formatDayAndTimeRange: ({ startAt, endAt }) =>
      `${formatDayAndTime(startAt)}–${formatTimestamp(endAt, 'time')}`,
    formatDuration: (durationMin) =>
      durationMin === minutesInHour
        ? t('meetings.durationOneHour')
        : t('meetings.durationMinutes', { durationMin }),
    formatVenue: ({ location }) => location ?? t('meetings.mode.virtual'),
  };
}
