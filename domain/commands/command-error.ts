export const COMMAND_ERROR_REASONS = [
  'invalid_input',
  'forbidden',
  'not_found',
  'already_exists',
  'invalid_state',
  'version_conflict',
  'invalid_invite_code',
  'upload_incomplete',
  'rate_limited',
  'limit_exceeded',
  'supervision_inactive',
  'draft_has_notes',
  'time_in_past',
  'meeting_overlap',
] as const;

export type CommandErrorReason = (typeof COMMAND_ERROR_REASONS)[number];

/** Values that the app needs to explain the error, such as the id of an overlapping meeting. */
export type CommandErrorDetails = Record<string, string | number>;

export class CommandError extends Error {
  override readonly name = 'CommandError';

  constructor(
    readonly reason: CommandErrorReason,
    message: string,
    readonly details: CommandErrorDetails = {},
  ) {
    super(message);
  }
}
