import { randomUUID } from 'node:crypto';

import type { CollectionReference } from 'firebase-admin/firestore';

import { CommandError } from '@/domain/commands/command-error';
import { HOUR_MS } from '@/domain/time';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getTypedCollection } from '@/functions/src/database/collections';

const MAX_FAILURES_PER_HOUR = 10;

interface FailedRedemption {
  id: string;
  userId: string;
  expiresAt: number;
}

function getFailedRedemptions(): CollectionReference<FailedRedemption> {
  return getTypedCollection('failedRedemptions');
}

export async function recordFailedRedemption(
  error: unknown,
  userId: string,
  now: number,
): Promise<void> {
  const isInvalidCode = error instanceof CommandError && error.reason === 'invalid_invite_code';
  if (!isInvalidCode) {
    return;
  }

  const id = randomUUID();
  await getFailedRedemptions()
    .doc(id)
    .set({ id, userId, expiresAt: now + HOUR_MS });
}

export async function assertRedemptionAllowed(context: CommandContext): Promise<void> {
  const failures = await context.transaction.listRecords(
    getFailedRedemptions().where('userId', '==', context.actorId),
  );

  const failureCount = failures.filter((failure) => context.now < failure.expiresAt).length;
  if (failureCount >= MAX_FAILURES_PER_HOUR) {
    throw new CommandError(
      'rate_limited',
      `uid=${context.actorId} has failureCount=${failureCount} in the last hour`,
    );
  }
}
