import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { ErrorNotice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/session-context';
import { noteBodySchema } from '@/domain/reviews/review-commands';
import { isBlankText } from '@/domain/text';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useFormListener } from '@/hooks/use-form-listener';
import { useStoredValue } from '@/hooks/use-stored-value';
import { signalSuccess } from '@/lib/feedback';
import { getUnsentKey } from '@/lib/storage/storage-keys';

const replySchema = z.object({ body: noteBodySchema });

interface ReplyFormProps {
  noteId: string;
  persistedBody: string | null;
  onChange: (body: string) => void;
  onClose: () => void;
}

interface ReplyComposerProps {
  noteId: string;
  /** Controls beside the button that opens the form. */
  children: ReactNode;
}

function ReplyForm({ noteId, persistedBody, onChange, onClose }: ReplyFormProps): ReactNode {
  const { t } = useTranslation();
  const replyToNote = useCommand('replyToNote');
  const requestConfirmation = useConfirmation();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { body: persistedBody ?? '' },
  });
  useFormListener(subscribe, ({ body }) => onChange(body));

  const submission = useAction(
    async (body: string) => {
      await replyToNote({ noteId, body });
      signalSuccess();
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  async function discardReply(): Promise<void> {
    const canDiscard =
      persistedBody === null ||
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
        autoFocus={persistedBody === null}
        readOnly={submission.isPending}
      />
      <ErrorNotice message={submission.errorMessage} />
      <Row gap="xl" justify="flex-end" wrap>
        <Button variant="text" label={t('common.cancel')} onPress={discardReply} />
        <Button
          label={t('notes.sendReply')}
          isBusy={submission.isPending}
          onPress={handleSubmit(({ body }) => submission.runAction(body))}
        />
      </Row>
    </>
  );
}

/** An unsent reply is stored on the phone, and its form is open when the note is shown again. */
export function ReplyComposer({ noteId, children }: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const { uid } = useSession();
  const [persistedBody, persistBody] = useStoredValue<string>(getUnsentKey(uid, `reply/${noteId}`));
  const [isOpen, setIsOpen] = useState(false);

  function saveBody(body: string): void {
    // A restored form must stay open when its text is deleted.
    setIsOpen(true);
    persistBody(isBlankText(body) ? null : body);
  }

  function closeForm(): void {
    setIsOpen(false);
    persistBody(null);
  }

  if (persistedBody !== undefined && (isOpen || persistedBody !== null)) {
    return (
      <ReplyForm
        noteId={noteId}
        persistedBody={persistedBody}
        onChange={saveBody}
        onClose={closeForm}
      />
    );
  }

  return (
    <Row justify="space-between" style={styles.actions}>
      <Button
        variant="text"
        icon="arrow-undo-outline"
        label={t('notes.reply')}
        onPress={() => setIsOpen(true)}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The controls' touch targets already separate the row from its neighbours.
  actions: { marginVertical: -SPACING.sm },
});
