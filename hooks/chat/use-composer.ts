import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useRef } from 'react';

import { useSession } from '@/contexts/session-context';
import { encodeFieldError } from '@/domain/field-error';
import { optionalMessageBodySchema } from '@/domain/messages/message';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useComposerDraftRef, useComposerText } from '@/hooks/chat/use-composer-content';
import { useReferencedDraft } from '@/hooks/chat/use-titled-drafts';
import { useAction } from '@/hooks/use-action';

interface Composer {
  text: string;
  setText: (text: string) => void;
  draftId: string | null;
  removeDraft: () => void;
  /** A value from `encodeFieldError`. */
  error: string | undefined;
  canSubmit: boolean;
  submitMessage: () => void;
}

export function useComposer(supervision: Supervision, onEnqueued: () => void): Composer {
  const { uid, messageQueue } = useSession();
  const [text, setText] = useComposerText(supervision.id);
  const [draftId, setDraftId] = useComposerDraftRef(supervision.id);

  // The security rules refuse a reference to a deleted draft.
  const isDraftDeleted = useReferencedDraft(supervision, draftId).data === null;
  const draftRef = isDraftDeleted ? null : draftId;

  const latestText = useRef(text);
  useLayoutEffect(() => {
    latestText.current = text;
  }, [text]);

  const submission = useAction(
    async (submittedText: string) => {
      await messageQueue.enqueueMessage({
        id: randomUUID(),
        supervisionId: supervision.id,
        memberIds: supervision.memberIds,
        senderId: uid,
        body: optionalMessageBodySchema.parse(submittedText),
        draftRef,
      });

      // What was typed while the message was being stored stays in the composer.
      setText(latestText.current.replace(submittedText, ''));
      setDraftId(null);
      onEnqueued();
    },
    { errorDisplay: 'inline' },
  );

  const body = optionalMessageBodySchema.safeParse(text);
  const storageError = submission.error ? encodeFieldError('chat.storageFull') : undefined;

  return {
    text,
    setText,
    draftId,
    removeDraft: () => setDraftId(null),
    error: body.error?.issues[0]?.message ?? storageError,
    canSubmit: body.success && (body.data !== '' || draftRef !== null),
    submitMessage: () => submission.runAction(text),
  };
}
