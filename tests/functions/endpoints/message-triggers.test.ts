import { createMessage } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { listRecords } from '@/tests/support/records';
import { waitUntil } from '@/tests/support/wait-until';

it('sends one push for each message of a burst and keeps one notification', async () => {
  const fixture = await createSupervisionFixture();
  const { lecturer, supervisionId } = fixture;
  const pushId = `push-${lecturer.uid}`;
  await runCommandAs(lecturer, 'registerPushId', { pushId });
  const bodies = Array.from({ length: 10 }, (_, index) => `Message ${index}`);

  for (const body of bodies) {
    await createMessage(fixture, { body });
  }

  const pushes = await waitUntil(async () => {
    const records = await listRecords('devPushes', { pushId, 'data.type': 'new_message' });
    return records.length >= bodies.length && records;
  });
  expect(pushes.map((push) => push.body).sort()).toEqual(bodies);
  expect(await listRecords('notifications', { supervisionId, type: 'new_message' })).toMatchObject([
    { translationParams: { excerpt: 'Message 9' } },
  ]);
});
