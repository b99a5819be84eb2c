import { randomUUID } from 'node:crypto';

import type { ParsedInput } from '@/domain/commands/command-definitions';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';

/** Writes only the messages: their trigger notifies each student. */
export async function broadcastMessage(
  context: CommandContext,
  { supervisionIds, body }: ParsedInput<'broadcastMessage'>,
): Promise<void> {
  const supervisions = await Promise.all(
    [...new Set(supervisionIds)].map((id) => loadActiveSupervision(context, id, 'lecturer')),
  );

  for (const supervision of supervisions) {
    context.transaction.setRecord(getCollection('messages'), {
      id: randomUUID(),
      supervisionId: supervision.id,
      memberIds: supervision.memberIds,
      senderId: context.actorId,
      body,
      draftRef: null,
      sentAt: context.now,
      readAt: null,
    });
  }
}
