import type { Meeting } from '@/domain/meetings/meeting';
import { filterByDisplayStatus } from '@/lib/meetings/display-status';

/** Returns the earliest approved meeting that has not ended, or else the earliest request. */
export function findNextMeeting(meetings: Meeting[], now: number): Meeting | undefined {
  return (
    filterByDisplayStatus(meetings, ['approved'], now)[0] ??
    filterByDisplayStatus(meetings, ['requested'], now)[0]
  );
}
