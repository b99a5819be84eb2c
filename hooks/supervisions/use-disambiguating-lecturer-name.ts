import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

/** Returns `supervision.lecturerName` only for a student with more than one supervision. */
export function useDisambiguatingLecturerName(supervision?: Supervision): string | undefined {
  const { role } = useCurrentUser();
  const supervisionCount = useSupervisions().data?.length ?? 0;

  return role === 'student' && supervisionCount > 1 ? supervision?.lecturerName : undefined;
}
