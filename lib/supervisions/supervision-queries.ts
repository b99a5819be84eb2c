import type { LiveQuery } from '@/lib/cache/live-query';

export const SUPERVISIONS_QUERY: LiveQuery<'supervisions'> = { collection: 'supervisions' };

/** Selects every record of one supervision in `collection`. */
export function getSupervisionRecordsQuery<
  Name extends
    'chapters' | 'drafts' | 'notes' | 'meetings' | 'messages' | 'activityEvents' | 'logEntries',
>(collection: Name, supervisionId: string): LiveQuery<Name> {
  return { collection, filters: [['supervisionId', '==', supervisionId]] };
}
