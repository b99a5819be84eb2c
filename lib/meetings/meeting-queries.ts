import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { SCHEDULED_MEETING_STATUSES, type MeetingStatus } from '@/domain/meetings/meeting';
import type { LiveQuery } from '@/lib/cache/live-query';
import type { PagedQuery } from '@/lib/cache/query-pages';

type MeetingFilters = NonNullable<LiveQuery<'meetings'>['filters']>;

const PAGE_SIZE = 20;
const MAX_UNSIGNED_MEETING_COUNT = 200;
const CLOSED_MEETING_STATUSES: MeetingStatus[] = ['done', 'declined', 'cancelled'];

/** Every requested or approved meeting: one listener for any number of students. */
export const OPEN_MEETINGS_QUERY: LiveQuery<'meetings'> = {
  collection: 'meetings',
  filters: [['status', 'in', SCHEDULED_MEETING_STATUSES]],
};

function createSupervisionFilters(supervisionId?: string): MeetingFilters {
  return supervisionId === undefined ? [] : [['supervisionId', '==', supervisionId]];
}

/** The done, declined and cancelled meetings of one supervision or, by default, of all. */
export function getClosedMeetingsQuery(supervisionId?: string): PagedQuery<'meetings'> {
  return {
    collection: 'meetings',
    filters: [
      ['status', 'in', CLOSED_MEETING_STATUSES],
      ...createSupervisionFilters(supervisionId),
    ],
    newestFirstBy: 'startAt',
    limit: PAGE_SIZE,
  };
}

/** The newest done meetings without a log entry, of one supervision or, by default, of all. */
export function getUnsignedMeetingsQuery(supervisionId?: string): LiveQuery<'meetings'> {
  return {
    collection: 'meetings',
    filters: [
      ['status', '==', 'done'],
      ['logEntryId', '==', null],
      ...createSupervisionFilters(supervisionId),
    ],
    newestFirstBy: 'startAt',
    limit: MAX_UNSIGNED_MEETING_COUNT,
  };
}

/** The done meetings of the month that contains `day`. */
export function getMonthMeetingsQuery(day: number): LiveQuery<'meetings'> {
  const monthStart = startOfMonth(day);

  return {
    collection: 'meetings',
    filters: [
      ['status', '==', 'done'],
      ['startAt', '>=', monthStart],
      ['startAt', '<', addMonths(monthStart, 1)],
    ],
    newestFirstBy: 'startAt',
  };
}
