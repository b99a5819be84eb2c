import type { CollectionReference } from 'firebase-admin/firestore';

import { CommandError } from '@/domain/commands/command-error';
import { HOUR_MS } from '@/domain/time';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getTypedCollection } from '@/functions/src/database/collections';

const MAX_FAILURES_PER_HOUR = 10;

interface RedemptionFailure {
  at: number;
}

/** One document per account, so that its lock serializes the account's concurrent attempts. */
interface FailedRedemptions {
  /** The account's uid. */
  id: string;
  failures: RedemptionFailure[];
  expiresAt: number;
}

function getFailedRedemptions(): CollectionReference<FailedRedemptions> {
  return getTypedCollection('failedRedemptions');
}

/** Returns the caller's failures of the last hour. */
export async function loadRecentFailures(context: CommandContext): Promise<RedemptionFailure[]> {
  const record = await context.transaction.getRecord(getFailedRedemptions(), context.actorId);
  return record?.failures.filter(({ at }) => context.now < at + HOUR_MS) ?? [];
}

export function assertBelowRateLimit(uid: string, failureCount: number): void {
  if (failureCount >= MAX_FAILURES_PER_HOUR) {
    throw new CommandError(
      'rate_limited',
      `uid=${uid} has failureCount=${failureCount} in the last hour`,
    );
  }
}

export function recordFailedRedemption(
  { transaction, actorId, now }: CommandContext,
  recentFailures: RedemptionFailure[],
): void {
  transaction.setRecord(getFailedRedemptions(), {
    id: actorId,
    failures: [...recentFailures, { at: now }],
    expiresAt: now + HOUR_MS,
  });
}
