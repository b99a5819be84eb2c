import { set } from 'date-fns/set';

/** Returns 23:59 on the day of `timestamp`, in the device's time zone. */
export function getRevisionDeadline(timestamp: number): number {
  return set(timestamp, { hours: 23, minutes: 59, seconds: 0, milliseconds: 0 }).getTime();
}
