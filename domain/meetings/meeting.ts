import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export type MeetingMode = 'in_person' | 'virtual';
export type MeetingStatus = 'requested' | 'approved' | 'declined' | 'cancelled' | 'done';

export interface Meeting extends SupervisionRecord {
  /** Starts at 1 and rises with each change. */
  version: number;
  startAt: number;
  endAt: number;
  durationMin: number;
  mode: MeetingMode;
  location: string | null;
  videoLink: string | null;
  agenda: string;
  status: MeetingStatus;
  declineReason: string | null;
  minutes: string | null;
  updatedAt: number;
}
