import { getFirestore } from 'firebase-admin/firestore';

import { createDraftFixture, requestRevision } from '@/dev/backend/chapter-fixture';
import { createDoneMeeting } from '@/dev/backend/meeting-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { deleteSupervisionRecords } from '@/functions/src/supervisions/delete-supervision-records';
import { listRecords } from '@/tests/support/records';

async function createPopulatedSupervision() {
  const fixture = await createDraftFixture();
  await requestRevision(fixture, { notes: [{ attachment: {} }] });
  await createMessage(fixture);

  const meeting = await createDoneMeeting(fixture);
  await runCommandAs(fixture.lecturer, 'createLogEntry', { meetingId: meeting.id });

  return fixture;
}

async function createDeletedSupervision() {
  const { student, lecturer, supervisionId } = await createPopulatedSupervision();
  await runCommandAs(student, 'deleteAccount', {});
  await runCommandAs(lecturer, 'deleteAccount', {});
  return supervisionId;
}

async function listRecordsInAllCollections(supervisionId) {
  const collections = await getFirestore().listCollections();
  const recordLists = await Promise.all(
    collections.map((collection) => listRecords(collection.id, { supervisionId })),
  );
  return recordLists.flat();
}

it('leaves no record or file of the supervision in any collection', async () => {
  const supervisionId = await createDeletedSupervision();

  await deleteSupervisionRecords(supervisionId);

  expect(await listRecordsInAllCollections(supervisionId)).toEqual([]);
});

it('succeeds when it runs a second time', async () => {
  const supervisionId = await createDeletedSupervision();
  await deleteSupervisionRecords(supervisionId);

  await expect(deleteSupervisionRecords(supervisionId)).resolves.toBeUndefined();
});

it('keeps the records and files of another supervision', async () => {
  const { supervisionId } = await createPopulatedSupervision();
  const records = await listRecordsInAllCollections(supervisionId);

  await deleteSupervisionRecords(await createDeletedSupervision());

  expect(records).not.toEqual([]);
  expect(await listRecordsInAllCollections(supervisionId)).toEqual(records);
});
