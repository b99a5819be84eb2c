import { createMessage, createMessages } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { createFakePushSender } from '@/dev/fakePush';
import { HOUR_MS } from '@/domain/time';
import { processMessage } from '@/functions/src/messages/process-message';
import { handleNotificationWrite } from '@/functions/src/push/handle-notification-write';
import { getRecord, listRecords } from '@/tests/support/records';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const sentAt = Date.now() + HOUR_MS;
const pushSender = createFakePushSender((push) => pushBodies.push(push.body));
let fixture, pushBodies;

function listThreadNotifications() {
  return listRecords('notifications', { type: 'new_message' });
}

/** Runs the trigger on messages, then the trigger on the lecturer's thread notification. */
async function runTriggers(...messages) {
  const filter = { type: 'new_message', userId: fixture.lecturer.uid };

  for (const message of messages) {
    const [before = null] = await listRecords('notifications', filter);
    await processMessage(pushSender, message);
    const [after = null] = await listRecords('notifications', filter);
    await handleNotificationWrite(pushSender, before, after);
  }
}

beforeEach(async () => {
  fixture = await createSupervisionFixture();
  await runCommandAs(fixture.lecturer, 'registerPushId', { pushId: 'lecturer-phone' });
  pushBodies = [];
});

it('notifies only the recipient, with a reference to the thread', async () => {
  await runTriggers(await createMessage(fixture));

  expect(await listThreadNotifications()).toMatchObject([
    { userId: fixture.lecturer.uid, refType: 'thread', refId: fixture.supervisionId, read: false },
  ]);
});

it('pushes markup and placeholders as typed', async () => {
  const body = '<b>Bab 1/2</b> & {{name}} $t(key)';

  await runTriggers(await createMessage(fixture, { body }));

  expect(pushBodies).toEqual([body]);
});

it('truncates a long message between emoji', async () => {
  await runTriggers(await createMessage(fixture, { body: '🙏'.repeat(1000) }));

  expect(pushBodies).toEqual([`${'🙏'.repeat(69)}…`]);
});

it("counts only the student's message as student activity", async () => {
  const [question, answer] = await createMessages(fixture, [
    { sentAt },
    { sentAt: sentAt + 1, sender: fixture.lecturer },
  ]);

  await runTriggers(answer, question);

  expect(await getRecord('supervisions', fixture.supervisionId)).toMatchObject({
    lastStudentActivityAt: question.sentAt,
    lastMessage: { id: answer.id },
  });
});

describe.each([
  ['in order', [0, 1, 2]],
  ['out of order', [2, 0, 1]],
  ['repeatedly', [0, 2, 0, 1, 2, 1]],
])('three messages delivered %s', (_, indexes) => {
  beforeEach(async () => {
    const optionsList = ['A', 'B', 'C'].map((body, index) => ({ body, sentAt: sentAt + index }));
    const messages = await createMessages(fixture, optionsList);
    await runTriggers(...indexes.map((index) => messages[index]));
  });

  it('cause one push each', () => {
    expect(pushBodies.sort()).toEqual(['A', 'B', 'C']);
  });

  it('leave the newest in lastMessage and in the notification', async () => {
    const { lastMessage } = await getRecord('supervisions', fixture.supervisionId);

    expect(lastMessage).toMatchObject({ excerpt: 'C', sentAt: sentAt + 2 });
    expect(await listThreadNotifications()).toMatchObject([{ title: 'C' }]);
  });
});

it('pushes both of two messages with the same sentAt', async () => {
  await runTriggers(await createMessage(fixture, { id: 'a', body: 'A', sentAt }));

  await runTriggers(await createMessage(fixture, { id: 'b', body: 'B', sentAt }));

  expect(pushBodies).toEqual(['A', 'B']);
});

it('makes a read notification unread for a new message', async () => {
  const { lecturer, supervisionId } = fixture;
  const message = await createMessage(fixture);
  await runTriggers(message);
  await runCommandAs(lecturer, 'markMessagesRead', { supervisionId, lastMessageId: message.id });

  await runTriggers(await createMessage(fixture, { sentAt }));

  expect(await listThreadNotifications()).toMatchObject([{ read: false }]);
});

it('leaves no notification for a message that was read before its trigger ran', async () => {
  const { lecturer, supervisionId } = fixture;
  const message = await createMessage(fixture);
  await runCommandAs(lecturer, 'markMessagesRead', { supervisionId, lastMessageId: message.id });

  await runTriggers(message);

  expect(await listThreadNotifications()).toEqual([]);
});

it('leaves no notification for a deleted account', async () => {
  const message = await createMessage(fixture);
  await runCommandAs(fixture.lecturer, 'deleteAccount', {});

  await runTriggers(message);

  expect(await listThreadNotifications()).toEqual([]);
});

it('leaves no notification for a supervision that ended before the trigger ran', async () => {
  const message = await createMessage(fixture);
  await setSupervisionStatus(fixture, 'archived');

  await runTriggers(message);

  expect(await listThreadNotifications()).toEqual([]);
});

it('describes a draft reference that has no text', async () => {
  await runTriggers(await createMessage(fixture, { body: '', draftRef: 'draft-1' }));

  expect(pushBodies).toEqual(['Shared a draft']);
});
