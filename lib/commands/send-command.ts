import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import type {
  CommandName,
  CommandRequest,
  CommandResult,
} from '@/domain/commands/command-definitions';
import {
  CommandError,
  type CommandErrorDetails,
  type CommandErrorReason,
} from '@/domain/commands/command-error';
import { SECOND_MS } from '@/domain/time';
import { NetworkError } from '@/lib/network-error';

const COMMAND_TIMEOUT_MS = 30 * SECOND_MS;

// The SDK reports a request that got no response as `internal`.
const NETWORK_ERROR_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

function convertError(error: unknown): unknown {
  if (!(error instanceof FunctionsError)) {
    return error;
  }

  if (error.details) {
    const { reason, ...details } = error.details as CommandErrorDetails;
    return new CommandError(reason as CommandErrorReason, error.message, details);
  }

  return NETWORK_ERROR_CODES.includes(error.code)
    ? new NetworkError(`runCommand failed with code=${error.code}`)
    : error;
}

/** After a NetworkError the server may have committed, so a retry must reuse `idempotencyKey`. */
export async function sendCommand<Name extends CommandName>(
  functions: Functions,
  request: CommandRequest<Name>,
): Promise<CommandResult<Name>> {
  const runCommand = httpsCallable<CommandRequest<Name>, CommandResult<Name>>(
    functions,
    'runCommand',
    { timeout: COMMAND_TIMEOUT_MS },
  );

  try {
    const response = await runCommand(request);
    return response.data;
  } catch (error) {
    throw convertError(error);
  }
}
