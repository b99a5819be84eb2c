import type { z } from 'zod';

import { accountCommands } from '@/domain/accounts/account-commands';
import { chapterCommands } from '@/domain/chapters/chapter-commands';
import { draftCommands } from '@/domain/drafts/draft-commands';
import { inviteCommands } from '@/domain/invites/invite-commands';
import { meetingCommands } from '@/domain/meetings/meeting-commands';
import { messageCommands } from '@/domain/messages/message-commands';
import { officeHoursCommands } from '@/domain/office-hours/office-hours-commands';
import { reviewCommands } from '@/domain/reviews/review-commands';
import { logCommands } from '@/domain/supervision-log/log-commands';
import { supervisionCommands } from '@/domain/supervisions/supervision-commands';

/** Each command's `input` schema and, if it returns something, its `result` schema. */
export const commandDefinitions = {
  ...accountCommands,
  ...inviteCommands,
  ...supervisionCommands,
  ...chapterCommands,
  ...draftCommands,
  ...reviewCommands,
  ...meetingCommands,
  ...officeHoursCommands,
  ...messageCommands,
  ...logCommands,
};

type Definitions = typeof commandDefinitions;

export type CommandName = keyof Definitions;

/** What the app sends. */
export type CommandInput<Name extends CommandName> = z.input<Definitions[Name]['input']>;

/** What a handler receives. */
export type ParsedInput<Name extends CommandName> = z.output<Definitions[Name]['input']>;

export type CommandResult<Name extends CommandName> = Definitions[Name] extends {
  result: infer ResultSchema;
}
  ? z.output<ResultSchema>
  : void;

export interface CommandRequest<Name extends CommandName> {
  commandName: Name;
  idempotencyKey: string;
  input: CommandInput<Name>;
}
