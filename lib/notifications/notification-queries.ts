import type { LiveQuery } from '@/lib/cache/live-query';
import type { PagedQuery } from '@/lib/cache/query-pages';

export const NOTIFICATIONS_QUERY: PagedQuery<'notifications'> = {
  collection: 'notifications',
  newestFirstBy: 'createdAt',
  limit: 30,
};

/** A badge shows every count above 99 as `99+`, so it needs no more records than this. */
export const UNREAD_NOTIFICATIONS_QUERY: LiveQuery<'notifications'> = {
  collection: 'notifications',
  filters: [['read', '==', false]],
  limit: 100,
};

/** Differs from NOTIFICATIONS_QUERY, because Firestore answers an equal query from its memory. */
export const LATEST_NOTIFICATIONS_QUERY = { ...NOTIFICATIONS_QUERY, limit: 10 };
