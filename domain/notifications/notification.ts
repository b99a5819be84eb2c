import type { EventContent } from '@/domain/history/event-content';

export type NotificationType =
  | 'meeting_reminder'
  | 'deadline'
  | 'meeting_update'
  | 'new_note'
  | 'status_change'
  | 'new_message'
  | 'new_draft';

export interface Notification extends EventContent {
  id: string;
  userId: string;
  supervisionId: string;
  /** The name of the supervision's member who is not `userId`. */
  counterpartName: string;
  type: NotificationType;
  /** The text in English and UTC. Screens and pushes translate `translationKey` instead. */
  title: string;
  read: boolean;
  createdAt: number;
}
