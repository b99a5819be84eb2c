import type { SupervisionRecord } from '@/domain/supervisions/supervision';

/** A consultation that the lecturer has signed. */
export interface LogEntry extends SupervisionRecord {
  /** Null for an unplanned consultation. */
  meetingId: string | null;
  heldAt: number;
  topic: string;
  advice: string | null;
  signedAt: number;
}
