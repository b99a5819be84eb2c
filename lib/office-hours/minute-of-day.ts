import { minutesInHour } from 'date-fns/constants';

/** Returns that wall-clock time on a fixed day, which has no daylight saving change. */
export function convertMinuteToTimestamp(minuteOfDay: number): number {
  return new Date(2001, 0, 1, 0, minuteOfDay).getTime();
}

export function getMinuteOfDay(timestamp: number): number {
  const date = new Date(timestamp);
  return date.getHours() * minutesInHour + date.getMinutes();
}
