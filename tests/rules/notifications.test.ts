import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, updateDoc } from 'firebase/firestore';

import {
  getClient,
  seedDocuments,
  setUpRulesEnvironment,
  SIGNED_OUT,
} from '@/tests/rules/rules-environment';

function updateNotification(caller, id, changes) {
  return updateDoc(doc(getClient(caller), 'notifications', id), changes);
}

setUpRulesEnvironment();

beforeEach(() =>
  seedDocuments({
    'notifications/unread': { userId: 'student', title: 'New note', read: false },
    'notifications/read': { userId: 'student', title: 'New note', read: true },
  }),
);

it('lets the owner mark a notification read', async () => {
  await assertSucceeds(updateNotification('student', 'unread', { read: true }));
});

it('lets the owner mark a notification that is already read', async () => {
  await assertSucceeds(updateNotification('student', 'read', { read: true }));
});

it.each(['lecturer', 'outsider', SIGNED_OUT])('denies read=true from caller=%s', async (caller) => {
  await assertFails(updateNotification(caller, 'unread', { read: true }));
});

it('denies marking a notification unread', async () => {
  await assertFails(updateNotification('student', 'read', { read: false }));
});

it.each([
  ['sets read to a string', { read: 'true' }],
  ['removes read', { read: deleteField() }],
  ['also changes the title', { read: true, title: 'Approved' }],
  ['also changes the owner', { read: true, userId: 'lecturer' }],
  ['also adds a field', { read: true, isPinned: true }],
  ['also removes a field', { read: true, title: deleteField() }],
])('denies an update that %s', async (_description, changes) => {
  await assertFails(updateNotification('student', 'unread', changes));
});
