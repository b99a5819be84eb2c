import type { EventKey } from '@/locales/keys';

/** The kind of record that `refId` names. For a thread or a log, `refId` is the supervision's id. */
export type RefType = 'supervision' | 'chapter' | 'draft' | 'meeting' | 'thread' | 'log';

/** What an ActivityEvent and a Notification share: a translatable text and the record to open. */
export interface EventContent {
  refType: RefType;
  refId: string;
  translationKey: EventKey;
  translationParams: Record<string, string | number>;
}
