import { usePathname } from 'expo-router';

import { useCurrentUser } from '@/contexts/session-context';
import { useIsInForeground } from '@/hooks/chat/use-is-in-foreground';
import { useSelectedSupervision } from '@/hooks/supervisions/use-supervisions';

const THREAD_PATHNAME_PATTERN = /^\/supervisions\/([^/]+)\/chat$/;

/** The id of the supervision whose thread is on screen, if there is one. */
export function useVisibleThreadId(): string | undefined {
  const { role } = useCurrentUser();
  const pathname = usePathname();
  const selectedId = useSelectedSupervision().state.data?.id;
  const isInForeground = useIsInForeground();

  const isStudentChatTab = role === 'student' && pathname === '/chat';
  const threadId = isStudentChatTab ? selectedId : THREAD_PATHNAME_PATTERN.exec(pathname)?.[1];

  return isInForeground ? threadId : undefined;
}
