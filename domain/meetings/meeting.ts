import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export const MEETING_MODES = ['in_person', 'virtual'] as const;

export type MeetingMode = (typeof MEETING_MODES)[number];
export type MeetingStatus = 'requested' | 'approved' | 'declined' | 'cancelled' | 'done';

export const SCHEDULED_MEETING_STATUSES: MeetingStatus[] = ['requested', 'approved'];

export interface MeetingVenue {
  mode: MeetingMode;
  /** Null unless `mode` is `in_person`. */
  location: string | null;
  /** Null unless `mode` is `virtual`. */
  videoLink: string | null;
}

/** The fields that the student sets. */
export interface MeetingFields extends MeetingVenue {
  startAt: number;
  durationMin: number;
  agenda: string;
}

export interface Meeting extends SupervisionRecord, MeetingFields {
  /** Starts at 1 and rises with each change. */
  version: number;
  endAt: number;
  status: MeetingStatus;
  declineReason: string | null;
  minutes: string | null;
  /** Null until the lecturer signs the done meeting. */
  logEntryId: string | null;
  updatedAt: number;
}
