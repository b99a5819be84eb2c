// A message's trigger runs at the same time as this command and locks the same documents. Reads
// inside the transaction would deadlock with it, so every read here is outside.
import { GrpcStatus } from 'firebase-admin/firestore';

import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import {
  getOrderedMessageCollection,
  type OrderedMessage,
} from '@/functions/src/messages/ordered-messages';
import { getThreadNotificationId } from '@/functions/src/messages/thread-notification';

async function listUnreadMessages(
  supervisionId: string,
  recipientId: string,
): Promise<OrderedMessage[]> {
  const snapshot = await getOrderedMessageCollection()
    .where('supervisionId', '==', supervisionId)
    .where('readAt', '==', null)
    .get();

  return snapshot.docs
    .map((document) => document.data())
    .filter(({ senderId }) => senderId !== recipientId);
}

export async function markMessagesRead(
  { transaction, actorId, now }: CommandContext,
  { supervisionId, lastMessageId }: ParsedInput<'markMessagesRead'>,
): Promise<void> {
  const messages = getOrderedMessageCollection();

  const lastMessage = (await messages.doc(lastMessageId).get()).data();
  if (lastMessage?.supervisionId !== supervisionId || !lastMessage.memberIds.includes(actorId)) {
    throw new CommandError(
      'not_found',
      `supervisionId=${supervisionId} has no lastMessageId=${lastMessageId} for uid=${actorId}`,
    );
  }

  for (const { id, sortKey } of await listUnreadMessages(supervisionId, actorId)) {
    if (sortKey <= lastMessage.sortKey) {
      transaction.updateRecord(messages, id, { readAt: now });
    }
  }
}

/** Marks the thread's notification read, unless `uid` still has an unread message in it. */
export async function markThreadNotificationRead(
  uid: string,
  { supervisionId }: ParsedInput<'markMessagesRead'>,
): Promise<void> {
  const id = getThreadNotificationId(supervisionId, uid);
  const snapshot = await getCollection('notifications').doc(id).get();

  const isUnread = snapshot.data()?.read === false;
  if (!isUnread || (await listUnreadMessages(supervisionId, uid)).length > 0) {
    return;
  }

  await snapshot.ref
    .update({ read: true }, { lastUpdateTime: snapshot.updateTime })
    .catch((error: { code?: GrpcStatus }) => {
      // The precondition fails if a newer message has replaced the notification.
      if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
        throw error;
      }
    });
}
