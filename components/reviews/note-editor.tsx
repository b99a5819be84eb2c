import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AttachmentStatus } from '@/components/reviews/attachment-status';
import { PageInput } from '@/components/reviews/page-input';
import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/flex';
import { TextField } from '@/components/ui/text-field';
import type { AttachmentUpload } from '@/hooks/reviews/use-attachment-upload';
import type { ReviewForm } from '@/hooks/reviews/use-review-form';

interface NoteEditorProps {
  form: ReviewForm;
  noteIndex: number;
  label: string;
  upload: AttachmentUpload;
  /** The button that closes the editor. */
  children: ReactNode;
}

export function NoteEditor({
  form,
  noteIndex,
  label,
  upload,
  children,
}: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { field } = useController({ control, name: `notes.${noteIndex}.isRevisionRequest` });
  const { errors } = useFormState({ control, name: `notes.${noteIndex}.pageText` });
  const pageError = errors.notes?.[noteIndex]?.pageText?.message;

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name={`notes.${noteIndex}.body`}
        label={label}
        placeholder={t('reviews.notePlaceholder')}
        multiline
      />
      <Row gap="sm" wrap>
        <Chip
          role="checkbox"
          icon={field.value ? 'checkbox' : 'square-outline'}
          label={t('reviews.mustFix')}
          isSelected={field.value}
          onPress={() => field.onChange(!field.value)}
        />
        <PageInput form={form} noteIndex={noteIndex} />
        {upload.attachment === null && (
          <Chip
            role="button"
            icon="attach"
            label={t('reviews.file')}
            onPress={upload.pickAttachment}
          />
        )}
        <Column align="flex-end" style={styles.action}>
          {children}
        </Column>
      </Row>
      {pageError !== undefined && <FieldError error={pageError} />}
      <AttachmentStatus upload={upload} />
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
