import { createRequiredTextSchema, createTextSchema } from '@/domain/schemas';
import type { SupervisionRecord } from '@/domain/supervisions/supervision';
import { isBlankText } from '@/domain/text';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageBodySchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH);

/** Blank text becomes the empty body, which only a message with a `draftRef` may have. */
export const optionalMessageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH).overwrite((body) =>
  isBlankText(body) ? '' : body,
);

export interface Message extends SupervisionRecord {
  senderId: string;
  body: string;
  /** The id of a draft of the same supervision. */
  draftRef: string | null;
  sentAt: number;
  readAt: number | null;
}
