import type { CollectionReference } from 'firebase-admin/firestore';

import type { Reminder } from '@/domain/reminders/reminder';
import { getTypedCollection } from '@/functions/src/database/collections';

/** A query that matches one kind of reminder can name that kind as `Data`. */
export function getReminderCollection<
  Data extends Reminder = Reminder,
>(): CollectionReference<Data> {
  return getTypedCollection('reminders');
}
