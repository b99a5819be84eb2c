import type { messageEvents as english } from '../en/message-events';
import type { IndonesianTranslations } from '../keys';

export const messageEvents: IndonesianTranslations<typeof english> = {
  messageReceived: '{{excerpt}}',
  draftReferenceReceived: 'Membagikan draf',
};
