import type { User } from '@/domain/accounts/user';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Draft } from '@/domain/drafts/draft';
import type { ActivityEvent } from '@/domain/history/activity-event';
import type { InviteCode } from '@/domain/invites/invite-code';
import type { Meeting } from '@/domain/meetings/meeting';
import type { Message } from '@/domain/messages/message';
import type { Notification } from '@/domain/notifications/notification';
import type { OfficeHours } from '@/domain/office-hours/office-hours';
import type { Note } from '@/domain/reviews/note';
import type { LogEntry } from '@/domain/supervision-log/log-entry';
import type { Supervision } from '@/domain/supervisions/supervision';

/** The record type of each Firestore collection that the app can read. */
export interface ReadableRecords {
  users: User;
  inviteCodes: InviteCode;
  supervisions: Supervision;
  chapters: Chapter;
  drafts: Draft;
  notes: Note;
  meetings: Meeting;
  messages: Message;
  notifications: Notification;
  activityEvents: ActivityEvent;
  logEntries: LogEntry;
  officeHours: OfficeHours;
}
