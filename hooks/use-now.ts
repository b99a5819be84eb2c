import { useSyncExternalStore } from 'react';

import { addClockListener, getClockTime } from '@/lib/clock';

/** The current time, updated each minute and when the app returns to the foreground. */
export function useNow(): number {
  return useSyncExternalStore(addClockListener, getClockTime);
}
