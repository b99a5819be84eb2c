import type { Note } from '@/domain/reviews/note';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { QueryState } from '@/lib/cache/live-query';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

export function useSupervisionNotes(supervisionId: string): QueryState<Note[]> {
  return useLiveQuery(getSupervisionRecordsQuery('notes', supervisionId));
}
