import type { LiveQuery } from '@/lib/cache/live-query';

/** The chapters of every active supervision: one listener for any number of students. */
export const ACTIVE_CHAPTERS_QUERY: LiveQuery<'chapters'> = {
  collection: 'chapters',
  filters: [['isActive', '==', true]],
};
