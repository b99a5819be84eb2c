import type { LiveQuery } from '@/lib/cache/live-query';

/** The entries of every supervision: one listener for any number of students. */
export const LOG_ENTRIES_QUERY: LiveQuery<'logEntries'> = { collection: 'logEntries' };

export function getDoneMeetingsQuery(supervisionId: string): LiveQuery<'meetings'> {
  return {
    collection: 'meetings',
    filters: [
      ['supervisionId', '==', supervisionId],
      ['status', '==', 'done'],
    ],
  };
}
