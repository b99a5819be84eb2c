import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { deleteOrphanedWork } from '@/lib/chapters/unsent-work';

/** Runs on mount, on each return to the foreground and on reconnecting, but never offline. */
export function useOrphanedWorkCleanup(): void {
  const { uid } = useSession();
  const { firebase } = useServices();

  useQuery({
    queryKey: [uid, 'orphanedWorkCleanup'],
    queryFn: () => deleteOrphanedWork(firebase.firestore, uid),
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}
