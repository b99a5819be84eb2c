import { Timestamp } from 'firebase-admin/firestore';

import { createMessages } from '@/dev/backend/message-fixture';
import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { createFakePushSender } from '@/dev/fakePush';
import { getCollection } from '@/functions/src/database/collections';
import { processMessage } from '@/functions/src/messages/process-message';
import { getRecord, listRecords } from '@/tests/support/records';

let fixture;

function markRead(lastMessageId, { user = fixture.lecturer, now } = {}) {
  const input = { supervisionId: fixture.supervisionId, lastMessageId };
  return runCommandAs(user, 'markMessagesRead', input, { now });
}

async function listUnreadIds() {
  return (await listRecords('messages', { readAt: null })).map((message) => message.id);
}

beforeEach(async () => {
  fixture = await createSupervisionFixture();
  const messages = await createMessages(fixture, [
    { id: 'a', sentAt: 1000 },
    { id: 'b', sentAt: 2000, sender: fixture.lecturer },
    { id: 'c', sentAt: 3000 },
    { id: 'd', sentAt: 4000 },
  ]);
  await processMessage(createFakePushSender(jest.fn()), messages.at(-1));
});

it("marks the other member's messages up to lastMessageId", async () => {
  await markRead('c');

  expect(await listUnreadIds()).toEqual(['b', 'd']);
});

it("accepts the caller's own message as lastMessageId", async () => {
  await markRead('b');

  expect(await listUnreadIds()).toEqual(['b', 'c', 'd']);
});

it('orders messages of the same millisecond by their microseconds', async () => {
  const messages = getCollection('messages');
  await messages.doc('d').update({ sentAt: new Timestamp(3, 200_000) });
  await messages.doc('c').update({ sentAt: new Timestamp(3, 700_000) });

  await markRead('d');

  expect(await listUnreadIds()).toEqual(['b', 'c']);
});

it('keeps the first readAt', async () => {
  await markRead('a', { now: 5000 });

  await markRead('d', { now: 6000 });

  expect(await getRecord('messages', 'a')).toMatchObject({ readAt: 5000 });
});

it.each([
  ['marks the notification read when no message is left unread', 'd', true],
  ['keeps the notification unread when a newer message is unread', 'c', false],
])('%s', async (_, lastMessageId, read) => {
  await markRead(lastMessageId);

  expect(await listRecords('notifications', { type: 'new_message' })).toMatchObject([{ read }]);
});

it('works in an ended supervision', async () => {
  await getCollection('supervisions').doc(fixture.supervisionId).update({ status: 'archived' });

  await markRead('d');

  expect(await listUnreadIds()).toEqual(['b']);
});

it('rejects a non-member', async () => {
  const user = await createLecturer();

  await expect(markRead('d', { user })).rejects.toMatchObject({ reason: 'not_found' });
});

it('rejects a lastMessageId from another supervision', async () => {
  const otherFixture = await createSupervisionFixture({ lecturer: fixture.lecturer });
  await createMessages(otherFixture, [{ id: 'e' }]);

  await expect(markRead('e')).rejects.toMatchObject({ reason: 'not_found' });
});
