import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupervisionRoute } from '@/components/supervisions/supervision-route';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import type { Role } from '@/domain/accounts/user';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useChapters } from '@/hooks/chapters/use-chapters';
import { useMarkReadOnView } from '@/hooks/notifications/use-record-notifications';
import { useIsDeleting } from '@/hooks/use-screen-record-deletion';

interface ChapterRouteProps {
  /** The route is unavailable to the other role. */
  requiredRole?: Role;
  children: (chapter: Chapter, supervision: Supervision) => ReactNode;
}

function ChapterResolver({
  supervision,
  children,
}: Pick<ChapterRouteProps, 'children'> & { supervision: Supervision }): ReactNode {
  const { t } = useTranslation();
  const { chapterId } = useLocalSearchParams<{ chapterId: string }>();
  const { status, data: chapters } = useChapters(supervision);
  const isDeleting = useIsDeleting(chapterId);

  const chapter = chapters?.find(({ id }) => id === chapterId);
  useMarkReadOnView('chapter', chapter?.id);
  useMarkReadOnView('draft', chapter?.newestDraft?.id);

  if (!chapter) {
    return (
      <FallbackScreen
        title={t('chapters.fallbackTitle')}
        status={isDeleting ? 'loading' : status}
      />
    );
  }

  return children(chapter, supervision);
}

/** Resolves the route's `supervisionId` and `chapterId`, and shows a fallback until both are found. */
export function ChapterRoute({ requiredRole, children }: ChapterRouteProps): ReactNode {
  return (
    <SupervisionRoute requiredRole={requiredRole}>
      {(supervision) => <ChapterResolver supervision={supervision}>{children}</ChapterResolver>}
    </SupervisionRoute>
  );
}
