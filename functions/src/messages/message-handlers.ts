import { broadcastMessage } from '@/functions/src/messages/broadcast-message';
import { markMessagesRead } from '@/functions/src/messages/mark-messages-read';

export const messageHandlers = { markMessagesRead, broadcastMessage };
