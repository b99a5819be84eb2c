import type { Query } from 'firebase-admin/firestore';

import type { Meeting } from '@/domain/meetings/meeting';
import { MAX_DURATION_MIN } from '@/domain/meetings/meeting-schemas';
import { MINUTE_MS } from '@/domain/time';
import { getCollection } from '@/functions/src/database/collections';

/** Matches every meeting that overlaps the interval, and some that end shortly before it. */
export function queryMeetingsNear(startAt: number, endAt: number): Query<Meeting> {
  return getCollection('meetings')
    .where('startAt', '>', new Date(startAt - MAX_DURATION_MIN * MINUTE_MS))
    .where('startAt', '<', new Date(endAt));
}
