import { useEffect, useRef, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import type { LocalFile } from '@/domain/files/file-store';
import { getAttachmentStorageKey } from '@/domain/files/storage-key';
import { usePickFile } from '@/hooks/files/use-pick-file';
import { useAction } from '@/hooks/use-action';
import { assertOnline } from '@/lib/connectivity';
import type { ReviewFormState, UnsentAttachment } from '@/lib/reviews/review-form-state';

interface FileSelection {
  file: LocalFile;
  attachment: UnsentAttachment;
  controller: AbortController;
}

export interface AttachmentUpload {
  attachment: UnsentAttachment | null;
  /** From 0 to 1 during the upload, and null otherwise. */
  fraction: number | null;
  pickErrorMessage: string | null;
  uploadErrorMessage: string | null;
  pickAttachment: () => void;
  retryUpload: () => void;
  /** Also cancels the upload. */
  removeAttachment: () => void;
}

/** Uploads a note's file as soon as it is picked: the picked copy does not survive a restart. */
export function useAttachmentUpload(
  control: Control<ReviewFormState>,
  supervisionId: string,
  noteId: string,
): AttachmentUpload {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const pickFile = usePickFile();
  const { field } = useController({ control, name: `attachments.${noteId}`, defaultValue: null });
  const selection = useRef<FileSelection | null>(null);
  const [fraction, setFraction] = useState(0);

  useEffect(() => () => selection.current?.controller.abort(), []);

  const upload = useAction(
    async ({ file, attachment, controller: { signal } }: FileSelection) => {
      assertOnline();

      const storageKey = getAttachmentStorageKey(supervisionId, noteId);
      await fileStore.upload(file, storageKey, setFraction, signal).catch((error: unknown) => {
        if (!signal.aborted) {
          throw error;
        }
      });

      if (!signal.aborted) {
        field.onChange({ ...attachment, isUploaded: true });
      }
    },
    { errorDisplay: 'inline', reasonMessages: { limit_exceeded: t('reviews.errors.storageFull') } },
  );

  const picking = useAction(
    async () => {
      assertOnline();

      const file = await pickFile();
      if (!file) {
        return;
      }

      const { name: fileName, mimeType, sizeBytes } = file;
      const attachment = { fileName, mimeType, sizeBytes, pickedAt: Date.now(), isUploaded: false };
      selection.current = { file, attachment, controller: new AbortController() };

      setFraction(0);
      upload.runAction(selection.current);
      field.onChange(attachment);
    },
    { errorDisplay: 'inline' },
  );

  function retryUpload(): void {
    if (selection.current) {
      upload.runAction(selection.current);
    }
  }

  function removeAttachment(): void {
    selection.current?.controller.abort();
    field.onChange(null);
  }

  return {
    attachment: field.value,
    fraction: upload.isPending ? fraction : null,
    pickErrorMessage: picking.errorMessage,
    uploadErrorMessage: upload.errorMessage,
    pickAttachment: picking.runAction,
    retryUpload,
    removeAttachment,
  };
}
