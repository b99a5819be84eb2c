import { router, type Href } from 'expo-router';

import type { Notification } from '@/domain/notifications/notification';

/** The fields by which an ActivityEvent, a Notification or a push names a record. */
export type RecordReference = Pick<Notification, 'supervisionId' | 'refType' | 'refId'>;

export function getRecordRoute({ supervisionId, refType, refId }: RecordReference): Href {
  switch (refType) {
    case 'supervision':
      return `/supervisions/${supervisionId}`;
    case 'chapter':
      return `/supervisions/${supervisionId}/chapters/${refId}`;
    case 'draft':
      return `/supervisions/${supervisionId}/drafts/${refId}`;
    case 'meeting':
      return `/supervisions/${supervisionId}/meetings/${refId}`;
    case 'thread':
      return `/supervisions/${supervisionId}/chat`;
    case 'log':
      return `/supervisions/${supervisionId}/log`;
  }
}

/** Adds no second screen if the record is the one on screen. */
export function openRecord(reference: RecordReference): void {
  router.navigate(getRecordRoute(reference));
}
