import { z } from 'zod';

import { encodeFieldError } from '@/domain/field-error';
import { messageBodySchema } from '@/domain/messages/message';
import { recordIdSchema } from '@/domain/schemas';

const MAX_BROADCAST_RECIPIENT_COUNT = 250;

export const messageCommands = {
  markMessagesRead: {
    input: z.object({ supervisionId: recordIdSchema, lastMessageId: recordIdSchema }),
  },
  broadcastMessage: {
    input: z.object({
      supervisionIds: z
        .array(recordIdSchema)
        .min(1, encodeFieldError('broadcast.noRecipients'))
        .max(
          MAX_BROADCAST_RECIPIENT_COUNT,
          encodeFieldError('broadcast.tooManyRecipients', MAX_BROADCAST_RECIPIENT_COUNT),
        ),
      body: messageBodySchema,
    }),
  },
};
