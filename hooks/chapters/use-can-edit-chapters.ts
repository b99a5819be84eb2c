import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';

export function useCanEditChapters(supervision: Supervision): boolean {
  return useCurrentUser().role === 'student' && supervision.status === 'active';
}
