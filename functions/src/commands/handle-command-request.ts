import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

import { CommandError, type CommandErrorReason } from '@/domain/commands/command-error';
import { SECOND_MS } from '@/domain/time';
import { dispatchCommand } from '@/functions/src/commands/dispatch-command';

const ERROR_CODES: Record<CommandErrorReason, FunctionsErrorCode> = {
  invalid_input: 'invalid-argument',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  already_exists: 'already-exists',
  invalid_state: 'failed-precondition',
  version_conflict: 'aborted',
  invalid_invite_code: 'failed-precondition',
  upload_incomplete: 'failed-precondition',
  rate_limited: 'resource-exhausted',
  limit_exceeded: 'resource-exhausted',
  supervision_inactive: 'failed-precondition',
  draft_has_notes: 'failed-precondition',
  time_in_past: 'failed-precondition',
  meeting_overlap: 'failed-precondition',
};

export async function handleCommandRequest({
  auth,
  data,
}: CallableRequest<unknown>): Promise<unknown> {
  if (!auth?.token.email) {
    throw new HttpsError('unauthenticated', 'request has no ID token with an email claim');
  }

  const caller = {
    uid: auth.uid,
    email: auth.token.email,
    authenticatedAt: auth.token.auth_time * SECOND_MS,
  };

  try {
    return await dispatchCommand(caller, data, Date.now());
  } catch (error) {
    if (error instanceof CommandError) {
      const { reason, message, details } = error;
      throw new HttpsError(ERROR_CODES[reason], message, { ...details, reason });
    }
    throw error;
  }
}
