import type { Draft } from '@/domain/drafts/draft';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { QueryState } from '@/lib/cache/live-query';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

export function useSupervisionDrafts(supervisionId: string): QueryState<Draft[]> {
  return useLiveQuery(getSupervisionRecordsQuery('drafts', supervisionId));
}
