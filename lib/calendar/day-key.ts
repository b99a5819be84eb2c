import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Names a day in the phone's time zone, as react-native-calendars does: `2027-01-13`. */
export function formatDayKey(timestamp: number): string {
  return format(timestamp, 'yyyy-MM-dd');
}

/** Returns the start of the day in the phone's time zone, or NaN for an invalid `dayKey`. */
export function parseDayKey(dayKey: string): number {
  return parseISO(dayKey).getTime();
}
