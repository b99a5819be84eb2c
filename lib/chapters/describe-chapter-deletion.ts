import type { TFunction } from 'i18next';

import type { Chapter } from '@/domain/chapters/chapter';
import type { DraftVersion } from '@/lib/drafts/draft-versions';

/** Names what is lost with `chapter`. */
export function describeChapterDeletion(
  t: TFunction,
  { status, newestDraft, lastDecision }: Chapter,
  versions: DraftVersion[],
): string {
  const noteCount = versions.flatMap(({ threads }) => threads).length;
  const hasDecision = status === 'completed' || status === 'needs_revision';

  const sentences = [
    versions.length > 0
      ? t('chapters.deleteDrafts', { count: versions.length })
      : t('chapters.deleteNoDrafts'),
    noteCount > 0 && t('chapters.deleteNotes', { count: noteCount }),
    hasDecision && t(`chapters.deleteDecision.${status}`),
    (newestDraft || lastDecision) && t('chapters.deleteNotifies'),
    t('chapters.deleteIrreversible'),
  ];

  return sentences.filter(Boolean).join(' ');
}
