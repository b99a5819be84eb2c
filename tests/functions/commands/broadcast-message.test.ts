import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { getCollection } from '@/functions/src/database/collections';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { getRecord, listRecords } from '@/tests/support/records';

let student, lecturer, supervisionId;

function broadcastMessage(
  supervisionIds,
  body = 'Bimbingan hari Jumat ditiadakan.',
  user = lecturer,
) {
  return runCommandAs(user, 'broadcastMessage', { supervisionIds, body });
}

beforeEach(async () => {
  ({ student, lecturer, supervisionId } = await createSupervisionFixture());
});

it('writes one unread message in each selected thread and in no other', async () => {
  await createSupervisionFixture({ lecturer });

  await broadcastMessage([supervisionId, supervisionId], ' Libur ');

  expect(await listRecords('messages')).toMatchObject([
    {
      supervisionId,
      memberIds: [student.uid, lecturer.uid],
      senderId: lecturer.uid,
      body: 'Libur',
      readAt: null,
    },
  ]);
});

it('sends 2000 UTF-16 units to 250 students', async () => {
  const supervision = await getRecord('supervisions', supervisionId);
  const supervisionIds = Array.from({ length: 250 }, (_, index) => `supervision-${index}`);
  await runRecordTransaction(async (transaction) => {
    for (const id of supervisionIds) {
      transaction.setRecord(getCollection('supervisions'), { ...supervision, id });
    }
  });

  await broadcastMessage(supervisionIds, '🙏'.repeat(1000));

  expect(await listRecords('messages')).toHaveLength(250);
});

it.each([
  ['only spaces', '   '],
  ['2001 UTF-16 units', `${'🙏'.repeat(1000)}!`],
])('rejects a body of %s', async (_, body) => {
  await expect(broadcastMessage([supervisionId], body)).rejects.toMatchObject({
    reason: 'invalid_input',
  });
});

it('rejects a student', async () => {
  await expect(broadcastMessage([supervisionId], 'Halo', student)).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

it('rejects an ended supervision', async () => {
  await getCollection('supervisions').doc(supervisionId).update({ status: 'completed' });

  await expect(broadcastMessage([supervisionId])).rejects.toMatchObject({
    reason: 'supervision_inactive',
  });
});

it("writes nothing when one supervision is another lecturer's", async () => {
  const otherFixture = await createSupervisionFixture();

  const broadcast = broadcastMessage([supervisionId, otherFixture.supervisionId]);

  await expect(broadcast).rejects.toMatchObject({ reason: 'not_found' });
  expect(await listRecords('messages')).toEqual([]);
});
