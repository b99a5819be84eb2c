import type { ReactNode } from 'react';

import { DiscardReviewRow } from '@/components/reviews/discard-review-row';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { isBlankText } from '@/domain/text';
import { usePersistedReview } from '@/hooks/reviews/use-persisted-review';

interface ReadOnlyReviewSheetProps {
  supervision: Supervision;
  chapter: Chapter;
}

/** An unsent review outlasts the end of its supervision, which the lecturer can reactivate. */
export function ReadOnlyReviewSheet({ supervision, chapter }: ReadOnlyReviewSheetProps): ReactNode {
  const { persistedFormState } = usePersistedReview(chapter);
  const notes = persistedFormState?.notes.filter(({ body }) => !isBlankText(body));

  return (
    <Sheet title={chapter.title} size="compact">
      <ReadOnlyNotice supervision={supervision} />
      {notes?.map(({ noteId, body }) => (
        <Card key={noteId} variant="inset" padding="md">
          <Text selectable>{body}</Text>
        </Card>
      ))}
      <DiscardReviewRow chapter={chapter} />
    </Sheet>
  );
}
