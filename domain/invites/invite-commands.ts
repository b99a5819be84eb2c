import { z } from 'zod';

import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@/domain/invites/invite-code';
import { createTextSchema } from '@/domain/schemas';
import { thesisTitleSchema } from '@/domain/supervisions/supervision-commands';

const codeSchema = z.string().overwrite(normalizeInviteCode);

export const inviteLabelSchema = createTextSchema(100);

export const inviteCommands = {
  createInviteCode: {
    input: z.object({ label: inviteLabelSchema.nullish() }),
    result: z.object({ code: z.string() }),
  },
  revokeInviteCode: { input: z.object({ code: codeSchema.length(INVITE_CODE_LENGTH) }) },
  redeemInviteCode: {
    input: z.object({ code: codeSchema, thesisTitle: thesisTitleSchema }),
    result: z.object({ supervisionId: z.string() }),
  },
};
