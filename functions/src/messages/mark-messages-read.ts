import type { ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import { getOrderedMessageCollection } from '@/functions/src/messages/ordered-messages';
import { getThreadNotification } from '@/functions/src/messages/thread-notification';

export async function markMessagesRead(
  { transaction, actorId, now }: CommandContext,
  { supervisionId, lastMessageId }: ParsedInput<'markMessagesRead'>,
): Promise<void> {
  const messages = getOrderedMessageCollection();

  // The message authorizes the caller: its trigger may hold a lock on the supervision.
  const lastMessage = await transaction.getRecord(messages, lastMessageId);
  if (lastMessage?.supervisionId !== supervisionId || !lastMessage.memberIds.includes(actorId)) {
    throw new CommandError(
      'not_found',
      `supervisionId=${supervisionId} has no lastMessageId=${lastMessageId} for uid=${actorId}`,
    );
  }

  const senderId = lastMessage.memberIds.find((memberId) => memberId !== actorId);
  const [unreadMessages, notification] = await Promise.all([
    transaction.listRecords(
      messages
        .where('supervisionId', '==', supervisionId)
        .where('senderId', '==', senderId)
        .where('readAt', '==', null),
    ),
    getThreadNotification(transaction, supervisionId, actorId),
  ]);

  const displayedMessages = unreadMessages.filter(({ sortKey }) => sortKey <= lastMessage.sortKey);
  for (const { id } of displayedMessages) {
    transaction.updateRecord(messages, id, { readAt: now });
  }

  const hasNewerUnreadMessage = displayedMessages.length < unreadMessages.length;
  if (notification && !notification.read && !hasNewerUnreadMessage) {
    transaction.updateRecord(getCollection('notifications'), notification.id, { read: true });
  }
}
