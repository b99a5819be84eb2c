import { addDays } from 'date-fns/addDays';
import { startOfToday } from 'date-fns/startOfToday';

import { HOUR_MS } from '@/domain/time';

/** Returns the local time `hour` (9.5 is 09:30) on the day that is `dayOffset` days from today. */
export function getSeedTime(dayOffset: number, hour: number): number {
  return addDays(startOfToday(), dayOffset).getTime() + hour * HOUR_MS;
}
