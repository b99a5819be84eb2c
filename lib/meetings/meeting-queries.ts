import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { SCHEDULED_MEETING_STATUSES, type MeetingStatus } from '@/domain/meetings/meeting';
import type { LiveQuery } from '@/lib/cache/live-query';
import type { PagedQuery } from '@/lib/cache/query-pages';

const PAGE_SIZE = 20;
const CLOSED_MEETING_STATUSES: MeetingStatus[] = ['done', 'declined', 'cancelled'];

/** Every requested or approved meeting: one listener for any number of students. */
export const OPEN_MEETINGS_QUERY: LiveQuery<'meetings'> = {
  collection: 'meetings',
  filters: [['status', 'in', SCHEDULED_MEETING_STATUSES]],
};

/** The other meetings, of one supervision or, by default, of all. */
export function getClosedMeetingsQuery(supervisionId?: string): PagedQuery<'meetings'> {
  const filters: LiveQuery<'meetings'>['filters'] = [['status', 'in', CLOSED_MEETING_STATUSES]];
  if (supervisionId !== undefined) {
    filters.push(['supervisionId', '==', supervisionId]);
  }

  return { collection: 'meetings', filters, newestFirstBy: 'startAt', limit: PAGE_SIZE };
}

export function getDoneMeetingsSinceQuery(minStartAt: number): LiveQuery<'meetings'> {
  return {
    collection: 'meetings',
    filters: [
      ['status', '==', 'done'],
      ['startAt', '>=', new Date(minStartAt)],
    ],
    newestFirstBy: 'startAt',
  };
}

export function getMonthMeetingsQuery(day: number): LiveQuery<'meetings'> {
  const monthStart = startOfMonth(day);

  return {
    collection: 'meetings',
    filters: [
      ['startAt', '>=', monthStart],
      ['startAt', '<', addMonths(monthStart, 1)],
    ],
  };
}

export function getMeetingQuery(meetingId: string): LiveQuery<'meetings'> {
  return { collection: 'meetings', documentId: meetingId };
}
