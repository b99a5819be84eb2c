import type { LiveQuery } from '@/lib/cache/live-query';
import type { PagedQuery } from '@/lib/cache/query-pages';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

const THREAD_PAGE_SIZE = 40;
const MAX_UNREAD_MESSAGE_COUNT = 500;

export function getThreadQuery(supervisionId: string): PagedQuery<'messages'> {
  return {
    ...getSupervisionRecordsQuery('messages', supervisionId),
    newestFirstBy: 'sentAt',
    limit: THREAD_PAGE_SIZE,
  };
}

/** The newest unread messages that `uid` has received: one listener for any number of threads. */
export function getUnreadMessagesQuery(uid: string): LiveQuery<'messages'> {
  return {
    collection: 'messages',
    filters: [
      ['readAt', '==', null],
      ['senderId', '!=', uid],
    ],
    newestFirstBy: 'sentAt',
    limit: MAX_UNREAD_MESSAGE_COUNT,
  };
}
