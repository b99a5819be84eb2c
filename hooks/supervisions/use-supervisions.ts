import { useSession } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useStoredValue } from '@/hooks/use-stored-value';
import { mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { getSelectedSupervisionKey } from '@/lib/storage/storage-keys';
import { selectSupervision } from '@/lib/supervisions/select-supervision';
import { SUPERVISIONS_QUERY } from '@/lib/supervisions/supervision-queries';

interface SupervisionSelection {
  /** The data is null if the student has no supervision. */
  state: QueryState<Supervision | null>;
  setSelectedId: (supervisionId: string) => void;
}

export function useSupervisions(): QueryState<Supervision[]> {
  return useLiveQuery(SUPERVISIONS_QUERY);
}

/** The data is null if the account is not a member of a supervision with this id. */
export function useSupervision(supervisionId: string): QueryState<Supervision | null> {
  return mapQueryState(
    useSupervisions(),
    (supervisions) => supervisions.find(({ id }) => id === supervisionId) ?? null,
  );
}

/** The supervision that a student's tabs show. */
export function useSelectedSupervision(): SupervisionSelection {
  const { uid } = useSession();
  const [selectedId, setSelectedId] = useStoredValue<string>(getSelectedSupervisionKey(uid));
  const supervisionsState = useSupervisions();

  const state: QueryState<Supervision | null> =
    selectedId === undefined
      ? { status: 'loading' }
      : mapQueryState(supervisionsState, (supervisions) =>
          selectSupervision(supervisions, selectedId),
        );

  return { state, setSelectedId };
}
