import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReplyForm } from '@/components/notes/reply-form';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { SPACING } from '@/constants/theme';
import type { Note } from '@/domain/reviews/note';
import { isBlankText } from '@/domain/text';
import { useUnsentReply, type UnsentReply } from '@/hooks/notes/use-unsent-reply';

interface ReplyComposerProps {
  note: Note;
  /** If false, only a reply that was typed earlier is shown, so that it can be copied or discarded. */
  canSend: boolean;
  /** Controls beside the button that opens the form. */
  children: ReactNode;
}

/** An unsent reply is stored on the phone, and its form is open when the note is shown again. */
export function ReplyComposer({ note, canSend, children }: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const [unsentReply, setUnsentReply] = useUnsentReply(note);
  const [isOpen, setIsOpen] = useState(false);

  function saveReply(reply: UnsentReply): void {
    // A restored form must stay open when its text is deleted.
    setIsOpen(true);
    setUnsentReply(isBlankText(reply.body) ? null : reply);
  }

  function closeForm(): void {
    setIsOpen(false);
    setUnsentReply(null);
  }

  if (unsentReply !== undefined && (isOpen || unsentReply !== null)) {
    return (
      <ReplyForm
        noteId={note.id}
        unsentReply={unsentReply}
        canSend={canSend}
        onChange={saveReply}
        onClose={closeForm}
      />
    );
  }

  return (
    canSend && (
      <Row justify="space-between" style={styles.actions}>
        <Button
          variant="text"
          icon="arrow-undo-outline"
          label={t('notes.reply')}
          onPress={() => setIsOpen(true)}
        />
        {children}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  // The controls' touch targets already separate the row from its neighbours.
  actions: { marginVertical: -SPACING.sm },
});
