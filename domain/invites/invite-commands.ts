import { z } from 'zod';

import { normalizeInviteCode } from '@/domain/invites/invite-code';
import { createTextSchema } from '@/domain/schemas';
import { thesisTitleSchema } from '@/domain/supervisions/supervision-commands';

export const inviteCommands = {
  createInviteCode: {
    input: z.object({ label: createTextSchema(100).nullish() }),
    result: z.object({ code: z.string() }),
  },
  redeemInviteCode: {
    input: z.object({
      code: z.string().overwrite(normalizeInviteCode),
      thesisTitle: thesisTitleSchema,
    }),
    result: z.object({ supervisionId: z.string() }),
  },
};
