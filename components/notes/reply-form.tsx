import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { ErrorNotice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { noteBodySchema } from '@/domain/reviews/review-commands';
import { useSendReply, type UnsentReply } from '@/hooks/notes/use-unsent-reply';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useFormListener } from '@/hooks/use-form-listener';

const replySchema = z.object({ body: noteBodySchema });

interface ReplyFormProps {
  noteId: string;
  unsentReply: UnsentReply | null;
  canSend: boolean;
  onChange: (reply: UnsentReply) => void;
  onClose: () => void;
}

export function ReplyForm({
  noteId,
  unsentReply,
  canSend,
  onChange,
  onClose,
}: ReplyFormProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const submission = useSendReply(noteId, onClose);
  const [formId] = useState(() => unsentReply?.formId ?? randomUUID());

  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { body: unsentReply?.body ?? '' },
  });
  useFormListener(subscribe, ({ body }) => onChange({ formId, body }));

  async function discardReply(): Promise<void> {
    const canDiscard =
      unsentReply === null ||
      (await requestConfirmation({
        title: t('notes.discardReplyTitle'),
        message: t('notes.discardReplyMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));

    if (canDiscard) {
      onClose();
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="body"
        label={t('notes.replyLabel')}
        multiline
        autoFocus={unsentReply === null}
        readOnly={submission.isPending}
      />
      <ErrorNotice message={submission.errorMessage} />
      <Row gap="xl" justify="flex-end" wrap>
        <Button
          variant="text"
          label={t('common.cancel')}
          disabled={submission.isPending}
          onPress={discardReply}
        />
        <Button
          label={t('notes.sendReply')}
          isBusy={submission.isPending}
          disabled={!canSend}
          onPress={handleSubmit(({ body }) => submission.runAction({ formId, body }))}
        />
      </Row>
    </>
  );
}
