import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { TEST_PASSWORD } from '@/dev/test-logins';
import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '@/domain/commands/command-definitions';
import { dispatchCommand } from '@/functions/src/commands/dispatch-command';

export interface TestUser {
  uid: string;
  email: string;
}

interface CommandOptions {
  now?: number;
  idempotencyKey?: string;
  authenticatedAt?: number;
}

/** Runs a command through the server's dispatcher in this process, at any clock time. */
export async function runCommandAs<Name extends CommandName>(
  { uid, email }: TestUser,
  commandName: Name,
  input: CommandInput<Name>,
  { now = Date.now(), idempotencyKey = randomUUID(), authenticatedAt = now }: CommandOptions = {},
): Promise<CommandResult<Name>> {
  const request = { commandName, idempotencyKey, input };
  const result = await dispatchCommand({ uid, email, authenticatedAt }, request, now);
  return result as CommandResult<Name>;
}

/** Creates an Auth account that has `TEST_PASSWORD` and no profile. */
export async function createAuthAccount(
  email: string = `${randomUUID()}@kampus.example`,
): Promise<TestUser> {
  const { uid } = await getAuth().createUser({ email, password: TEST_PASSWORD });
  return { uid, email };
}
