import type { LiveQuery } from '@/lib/cache/live-query';

/**
 * Includes an expired code until its TTL policy deletes it: a filter on the current time would
 * change the cache key.
 */
export const UNUSED_INVITES_QUERY: LiveQuery<'inviteCodes'> = {
  collection: 'inviteCodes',
  filters: [['usedBy', '==', null]],
};
