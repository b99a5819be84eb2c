import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { ReviewNoteField } from '@/components/reviews/review-note-field';
import type { ReviewForm } from '@/hooks/reviews/use-review-form';
import { createBlankNote, hasNoteChanges } from '@/lib/reviews/review-form-state';

interface NewNoteListProps {
  form: ReviewForm;
  supervisionId: string;
}

export function NewNoteList({ form, supervisionId }: NewNoteListProps): ReactNode {
  const { control, unregister } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'notes' });

  // Notes that were written for a deleted draft stay visible, so that their text is not lost.
  const isVisible = useWatch({
    control,
    compute: (state) => state.draft !== null || hasNoteChanges(state),
  });

  function appendNote(): void {
    append(createBlankNote(randomUUID()), { focusName: `notes.${fields.length}.body` });
  }

  function removeNote(noteId: string, noteIndex: number): void {
    remove(noteIndex);
    unregister(`attachments.${noteId}`);
  }

  return (
    isVisible &&
    fields.map(({ noteId }, noteIndex) => (
      <ReviewNoteField
        key={noteId}
        form={form}
        supervisionId={supervisionId}
        noteId={noteId}
        noteIndex={noteIndex}
        isLast={noteIndex === fields.length - 1}
        onAdd={appendNote}
        onRemove={() => removeNote(noteId, noteIndex)}
      />
    ))
  );
}
