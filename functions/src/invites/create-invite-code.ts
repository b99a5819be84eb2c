import { randomInt } from 'node:crypto';

import type { CommandResult, ParsedInput } from '@/domain/commands/command-definitions';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_TTL_MS,
} from '@/domain/invites/invite-code';
import { loadCurrentUser } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getCollection } from '@/functions/src/database/collections';
import type { RecordTransaction } from '@/functions/src/database/record-transaction';

async function generateUniqueCode(transaction: RecordTransaction): Promise<string> {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  const code = characters.join('');

  const existingInvite = await transaction.getRecord(getCollection('inviteCodes'), code);
  return existingInvite ? generateUniqueCode(transaction) : code;
}

export async function createInviteCode(
  context: CommandContext,
  input: ParsedInput<'createInviteCode'>,
): Promise<CommandResult<'createInviteCode'>> {
  const lecturer = await loadCurrentUser(context, 'lecturer');
  const code = await generateUniqueCode(context.transaction);

  context.transaction.setRecord(getCollection('inviteCodes'), {
    id: code,
    code,
    lecturerId: lecturer.id,
    label: input.label || null,
    expiresAt: context.now + INVITE_CODE_TTL_MS,
    usedBy: null,
  });
  return { code };
}
