import { z } from 'zod';

import { messageBodySchema } from '@/domain/messages/message';
import { recordIdSchema } from '@/domain/schemas';

const MAX_BROADCAST_RECIPIENT_COUNT = 250;

export const messageCommands = {
  markMessagesRead: {
    input: z.object({ supervisionId: recordIdSchema, lastMessageId: recordIdSchema }),
  },
  broadcastMessage: {
    input: z.object({
      supervisionIds: z.array(recordIdSchema).min(1).max(MAX_BROADCAST_RECIPIENT_COUNT),
      body: messageBodySchema,
    }),
  },
};
