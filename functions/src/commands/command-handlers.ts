import type {
  CommandName,
  CommandResult,
  ParsedInput,
} from '@/domain/commands/command-definitions';
import type { CommandError } from '@/domain/commands/command-error';
import { accountHandlers } from '@/functions/src/accounts/account-handlers';
import { chapterHandlers } from '@/functions/src/chapters/chapter-handlers';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { draftHandlers } from '@/functions/src/drafts/draft-handlers';
import { inviteHandlers } from '@/functions/src/invites/invite-handlers';
import { meetingHandlers } from '@/functions/src/meetings/meeting-handlers';
import { messageHandlers } from '@/functions/src/messages/message-handlers';
import { officeHoursHandlers } from '@/functions/src/office-hours/office-hours-handlers';
import { reviewHandlers } from '@/functions/src/reviews/review-handlers';
import { logHandlers } from '@/functions/src/supervision-log/log-handlers';
import { supervisionHandlers } from '@/functions/src/supervisions/supervision-handlers';

/** A thrown CommandError rolls the handler's writes back; a returned one commits them. */
type CommandHandlers = {
  [Name in CommandName]: (
    context: CommandContext,
    input: ParsedInput<Name>,
  ) => Promise<CommandResult<Name> | CommandError>;
};

export const commandHandlers: CommandHandlers = {
  ...accountHandlers,
  ...inviteHandlers,
  ...supervisionHandlers,
  ...chapterHandlers,
  ...draftHandlers,
  ...reviewHandlers,
  ...meetingHandlers,
  ...officeHoursHandlers,
  ...messageHandlers,
  ...logHandlers,
};
