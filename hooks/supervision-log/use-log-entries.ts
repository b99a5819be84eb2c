import type { LogEntry } from '@/domain/supervision-log/log-entry';
import { useLiveQuery } from '@/hooks/use-live-query';
import { mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { LOG_ENTRIES_QUERY } from '@/lib/supervision-log/log-queries';

/** The entries of every supervision of the account, unordered. */
export function useLogEntries(): QueryState<LogEntry[]> {
  return useLiveQuery(LOG_ENTRIES_QUERY);
}

/** The entries of one supervision, oldest first. */
export function useSupervisionLogEntries(supervisionId: string): QueryState<LogEntry[]> {
  return mapQueryState(useLogEntries(), (logEntries) =>
    logEntries
      .filter((logEntry) => logEntry.supervisionId === supervisionId)
      .sort((a, b) => a.heldAt - b.heldAt || a.signedAt - b.signedAt),
  );
}
