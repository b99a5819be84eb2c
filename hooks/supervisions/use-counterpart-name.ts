import { useSession } from '@/contexts/session-context';
import { getCounterpartId, getMemberName } from '@/domain/supervisions/supervision';
import { useSupervision } from '@/hooks/supervisions/use-supervisions';

/** The name of the supervision's other member, once the supervision has loaded. */
export function useCounterpartName(supervisionId: string): string | undefined {
  const { uid } = useSession();
  const supervision = useSupervision(supervisionId).data;

  return supervision ? getMemberName(supervision, getCounterpartId(supervision, uid)) : undefined;
}
