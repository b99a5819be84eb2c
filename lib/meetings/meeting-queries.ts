import { SCHEDULED_MEETING_STATUSES } from '@/domain/meetings/meeting';
import type { LiveQuery } from '@/lib/cache/live-query';

/** Every requested or approved meeting: one listener for any number of students. */
export const OPEN_MEETINGS_QUERY: LiveQuery<'meetings'> = {
  collection: 'meetings',
  filters: [['status', 'in', SCHEDULED_MEETING_STATUSES]],
};
