import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Field } from '@/components/ui/field';
import { SectionFallback } from '@/components/ui/query-fallback';
import { SPACING } from '@/constants/theme';
import type { Chapter } from '@/domain/chapters/chapter';
import { isUnresolvedRevisionNote } from '@/domain/reviews/note';
import { truncateText } from '@/domain/text';
import { useSupervisionNotes } from '@/hooks/notes/use-supervision-notes';
import { joinMetadata } from '@/lib/format-text';
import { groupNoteThreads, type NoteThread } from '@/lib/notes/note-threads';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

const MAX_REPLY_EXCERPT_LENGTH = 120;

interface ResolvedNotesFieldProps {
  control: Control<ReviewFormState>;
  chapter: Chapter;
}

/** Renders nothing for a chapter with no unresolved revision note. */
export function ResolvedNotesField({ control, chapter }: ResolvedNotesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { status, data: notes } = useSupervisionNotes(chapter.supervisionId);
  const { value: resolvedNoteIds, onChange } = useController({
    control,
    name: 'resolvedNoteIds',
  }).field;

  function setResolved(noteId: string, isResolved: boolean): void {
    const otherIds = resolvedNoteIds.filter((id) => id !== noteId);
    onChange(isResolved ? [...otherIds, noteId] : otherIds);
  }

  function describeThread({ note, replies }: NoteThread): string {
    const lastReply = replies.at(-1);

    return joinMetadata(
      t('reviews.version', { version: note.draftVersion }),
      note.pageNumber !== null && t('notes.page', { pageNumber: note.pageNumber }),
      lastReply &&
        t('reviews.lastReply', { excerpt: truncateText(lastReply.body, MAX_REPLY_EXCERPT_LENGTH) }),
    );
  }

  if (chapter.openNoteCount + chapter.pendingNoteCount === 0) {
    return null;
  }

  const threads = groupNoteThreads(notes ?? []).filter(
    ({ note }) => note.chapterId === chapter.id && isUnresolvedRevisionNote(note),
  );

  return (
    <Field label={t('reviews.resolvedNotes')}>
      {notes ? (
        <Card gap="none" padding="md" style={styles.list}>
          {threads.map((thread) => (
            <Checkbox
              key={thread.note.id}
              label={thread.note.body}
              description={describeThread(thread)}
              isChecked={resolvedNoteIds.includes(thread.note.id)}
              onChange={(isChecked) => setResolved(thread.note.id, isChecked)}
            />
          ))}
        </Card>
      ) : (
        <SectionFallback status={status} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.xs },
});
