import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddedNoteCard } from '@/components/reviews/added-note-card';
import { NoteEditor } from '@/components/reviews/note-editor';
import { Button } from '@/components/ui/button';
import { encodeFieldError } from '@/domain/field-error';
import { MAX_REVIEW_NOTE_COUNT } from '@/domain/reviews/review-commands';
import { useAttachmentUpload } from '@/hooks/reviews/use-attachment-upload';
import type { ReviewForm } from '@/hooks/reviews/use-review-form';
import { isBlankNote } from '@/lib/reviews/review-form-state';

interface ReviewNoteFieldProps {
  form: ReviewForm;
  supervisionId: string;
  noteId: string;
  noteIndex: number;
  /** True for the note being typed, whose editor is always open. */
  isLast: boolean;
  onAdd: () => void;
  onRemove: () => void;
}

export function ReviewNoteField({
  form,
  supervisionId,
  noteId,
  noteIndex,
  isLast,
  onAdd,
  onRemove,
}: ReviewNoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setError, trigger } = form;
  const name = `notes.${noteIndex}` as const;
  const { errors } = useFormState({ control, name });
  const upload = useAttachmentUpload(control, supervisionId, noteId);
  const [isEditing, setIsEditing] = useState(false);

  // An error opens the editor, which must stay open after the keystroke that corrects it.
  if (errors.notes?.[noteIndex] && !isLast && !isEditing) {
    setIsEditing(true);
  }

  async function closeEditor(): Promise<void> {
    const isBlank = isBlankNote(getValues(name), getValues());
    if (isBlank && !isLast) {
      onRemove();
      return;
    }

    if (isBlank) {
      const message = encodeFieldError('validation.required');
      setError(`${name}.body`, { message }, { shouldFocus: true });
      return;
    }

    const isValid = await trigger([`${name}.body`, `${name}.pageText`]);
    if (!isValid) {
      return;
    }

    setIsEditing(false);
    if (isLast) {
      onAdd();
    }
  }

  if (!isLast && !isEditing) {
    return (
      <AddedNoteCard
        control={control}
        noteIndex={noteIndex}
        upload={upload}
        onEdit={() => setIsEditing(true)}
        onRemove={onRemove}
      />
    );
  }

  const noteNumber = noteIndex + 1;
  return (
    <NoteEditor
      form={form}
      noteIndex={noteIndex}
      label={isLast ? t('reviews.newNote') : t('reviews.numberedNote', { noteNumber })}
      upload={upload}
    >
      <Button
        variant="text"
        label={isLast ? t('reviews.addNote') : t('common.done')}
        disabled={noteNumber === MAX_REVIEW_NOTE_COUNT}
        onPress={closeEditor}
      />
    </NoteEditor>
  );
}
