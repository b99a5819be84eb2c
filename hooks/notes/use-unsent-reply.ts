import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import type { Note } from '@/domain/reviews/note';
import { useAction, type Action } from '@/hooks/use-action';
import { useStoredValue } from '@/hooks/use-stored-value';
import { getRecordUnsentKey } from '@/lib/chapters/unsent-work';
import { sendCommand } from '@/lib/commands/send-command';
import { assertOnline } from '@/lib/connectivity';
import { signalSuccess } from '@/lib/feedback';
import { deriveIdempotencyKey } from '@/lib/reviews/derive-idempotency-key';

/** Stored on the phone, so later releases must read this shape. */
export interface UnsentReply {
  /** The random part of the idempotency key. */
  formId: string;
  body: string;
}

export function useUnsentReply(note: Note): ReturnType<typeof useStoredValue<UnsentReply>> {
  const { uid } = useSession();
  return useStoredValue(getRecordUnsentKey(uid, 'notes', note, 'reply'));
}

export function useSendReply(noteId: string, onSent: () => void): Action<UnsentReply> {
  const { firebase } = useServices();

  async function sendReply({ formId, body }: UnsentReply): Promise<void> {
    assertOnline();

    const input = { noteId, body };
    const idempotencyKey = deriveIdempotencyKey(formId, input);
    await sendCommand(firebase.functions, { commandName: 'replyToNote', idempotencyKey, input });

    signalSuccess();
    onSent();
  }

  return useAction(sendReply, { errorDisplay: 'inline' });
}
