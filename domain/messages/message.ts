import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export interface Message extends SupervisionRecord {
  senderId: string;
  body: string;
  /** The id of a draft of the same supervision. */
  draftRef: string | null;
  sentAt: number;
  readAt: number | null;
}
