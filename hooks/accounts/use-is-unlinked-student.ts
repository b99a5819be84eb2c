import { useCurrentUser } from '@/contexts/session-context';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

export function useIsUnlinkedStudent(): boolean {
  const { role } = useCurrentUser();
  const supervisions = useSupervisions().data;

  return role === 'student' && supervisions?.length === 0;
}
