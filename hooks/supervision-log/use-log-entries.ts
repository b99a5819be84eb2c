import type { LogEntry } from '@/domain/supervision-log/log-entry';
import { useLiveQuery } from '@/hooks/use-live-query';
import { mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { getSupervisionRecordsQuery } from '@/lib/supervisions/supervision-queries';

/** The entries of one supervision, oldest first. */
export function useLogEntries(supervisionId: string): QueryState<LogEntry[]> {
  const state = useLiveQuery(getSupervisionRecordsQuery('logEntries', supervisionId));

  return mapQueryState(state, (logEntries) =>
    [...logEntries].sort((a, b) => a.heldAt - b.heldAt || a.signedAt - b.signedAt),
  );
}
