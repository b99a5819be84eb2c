import type { CommandName, ParsedInput } from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { DAY_MS } from '@/domain/time';
import { completeAccountDeletion } from '@/functions/src/accounts/delete-account';
import type { Caller, CommandContext } from '@/functions/src/commands/command-context';
import { commandHandlers } from '@/functions/src/commands/command-handlers';
import { parseRequest, type ParsedRequest } from '@/functions/src/commands/parse-request';
import { getTypedCollection } from '@/functions/src/database/collections';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { markThreadNotificationRead } from '@/functions/src/messages/mark-messages-read';

const COMMAND_RESULT_TTL_MS = 7 * DAY_MS;

interface StoredCommandResult {
  id: string;
  /** JSON, so that a result's time fields stay numbers. */
  resultJson: string;
  expiresAt: number;
}

/**
 * Work that cannot join a command's transaction, but must finish before the command returns. It
 * also runs when an idempotency key is reused, so that a retry completes it.
 */
const afterCommitHooks: {
  [Name in CommandName]?: (uid: string, input: ParsedInput<Name>) => Promise<void>;
} = {
  deleteAccount: completeAccountDeletion,
  markMessagesRead: markThreadNotificationRead,
};

async function runAfterCommitHook<Name extends CommandName>(
  uid: string,
  { commandName, input }: ParsedRequest<Name>,
): Promise<void> {
  await afterCommitHooks[commandName]?.(uid, input);
}

async function runHandlerOnce<Name extends CommandName>(
  context: CommandContext,
  { commandName, idempotencyKey, input }: ParsedRequest<Name>,
): Promise<unknown> {
  const commandResults = getTypedCollection<StoredCommandResult>('commandResults');
  const id = `${context.actorId}_${commandName}_${idempotencyKey}`;

  const storedResult = await context.transaction.getRecord(commandResults, id);
  if (storedResult) {
    return JSON.parse(storedResult.resultJson);
  }

  const result = (await commandHandlers[commandName](context, input)) ?? null;
  if (result instanceof CommandError) {
    return result;
  }

  context.transaction.setRecord(commandResults, {
    id,
    resultJson: JSON.stringify(result),
    expiresAt: context.now + COMMAND_RESULT_TTL_MS,
  });
  return result;
}

/** Validates `data` as a command request and runs its handler in one transaction. */
export async function dispatchCommand(
  caller: Caller,
  data: unknown,
  now: number,
): Promise<unknown> {
  const request = parseRequest(data);

  const result = await runRecordTransaction((transaction) =>
    runHandlerOnce({ transaction, caller, actorId: caller.uid, now }, request),
  );
  if (result instanceof CommandError) {
    throw result;
  }

  await runAfterCommitHook(caller.uid, request);
  return result;
}
