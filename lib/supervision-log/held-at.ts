import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';

/**
 * Returns the instant that stands for the day of `date`: noon, which is the same day in the other
 * member's time zone, or the current hour if noon is in the future, which the server refuses.
 */
export function getHeldAt(date: number, now: number): number {
  const noon = setHours(startOfDay(date), 12);
  return Math.min(noon.getTime(), startOfHour(now).getTime());
}
