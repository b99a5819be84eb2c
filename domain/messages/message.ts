import { createRequiredTextSchema } from '@/domain/schemas';
import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageBodySchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH);

export interface Message extends SupervisionRecord {
  senderId: string;
  body: string;
  /** The id of a draft of the same supervision. */
  draftRef: string | null;
  sentAt: number;
  readAt: number | null;
}
