import type { EventContent } from '@/domain/history/event-content';
import type { SupervisionRecord } from '@/domain/supervisions/supervision';

export type ActivityType = 'meeting' | 'draft' | 'note' | 'status';

/** The `actorId` of an event that a scheduled job wrote. */
export const SYSTEM_ACTOR_ID = 'system';

export interface ActivityEvent extends SupervisionRecord, EventContent {
  type: ActivityType;
  actorId: string;
  /** The text in English and UTC. Screens translate `translationKey` instead. */
  summary: string;
  /** The start of the note or the reason that the event quotes. */
  excerpt: string | null;
  /** The note that `excerpt` quotes. */
  noteId: string | null;
  at: number;
}
