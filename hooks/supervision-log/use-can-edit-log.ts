import { useSession } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';

export function useCanEditLog({ lecturerId, status }: Supervision): boolean {
  return useSession().uid === lecturerId && status === 'active';
}
