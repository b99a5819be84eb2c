import { getAuth } from 'firebase-admin/auth';

import { createDraftFixture } from '@/dev/backend/chapter-fixture';
import { createApprovedMeeting } from '@/dev/backend/meeting-fixture';
import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { createAuthAccount, runCommandAs } from '@/dev/backend/test-user';
import { MINUTE_MS } from '@/domain/time';
import { hasAuthAccount } from '@/functions/src/accounts/auth-account';
import { listRecords } from '@/tests/support/records';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

function deleteAccount(user, options) {
  return runCommandAs(user, 'deleteAccount', {}, options);
}

it.each([
  ['with', createStudent],
  ['without', createAuthAccount],
])('deletes the Auth account of a user %s a profile', async (_description, createUser) => {
  const user = await createUser();

  await deleteAccount(user);

  await expect(getAuth().getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('rejects a sign-in older than 5 minutes and keeps the account', async () => {
  const student = await createStudent();

  const result = deleteAccount(student, { authenticatedAt: Date.now() - 6 * MINUTE_MS });

  await expect(result).rejects.toMatchObject({ reason: 'forbidden' });
  expect(await hasAuthAccount(student.uid)).toBe(true);
});

it.each([
  ['users', 'id'],
  ['officeHours', 'id'],
  ['inviteCodes', 'lecturerId'],
  ['notifications', 'userId'],
])("deletes only the caller's %s", async (collectionName, ownerField) => {
  const lecturers = await Promise.all([createLecturer(), createLecturer()]);
  for (const lecturer of lecturers) {
    await createSupervisionFixture({ lecturer });
    await runCommandAs(lecturer, 'saveOfficeHours', { timeZone: 'Asia/Jakarta', windows: [] });
  }

  await deleteAccount(lecturers[0]);

  const ownerIds = (await listRecords(collectionName)).map((record) => record[ownerField]);
  expect(ownerIds).not.toContain(lecturers[0].uid);
  expect(ownerIds).toContain(lecturers[1].uid);
});

it('archives each active supervision and records the deleted member', async () => {
  const { lecturer } = await createSupervisionFixture();
  await createSupervisionFixture({ lecturer });

  await deleteAccount(lecturer);

  const expectedFields = { status: 'archived', deletedMemberIds: [lecturer.uid] };
  expect(await listRecords('supervisions')).toMatchObject([expectedFields, expectedFields]);
});

it('keeps the status of a completed supervision', async () => {
  const fixture = await createSupervisionFixture();
  await setSupervisionStatus(fixture, 'completed');

  await deleteAccount(fixture.student);

  expect(await listRecords('supervisions')).toMatchObject([
    { status: 'completed', deletedMemberIds: [fixture.student.uid] },
  ]);
});

it('cancels future meetings', async () => {
  const fixture = await createSupervisionFixture();
  await createApprovedMeeting(fixture);

  await deleteAccount(fixture.student);

  expect(await listRecords('meetings')).toMatchObject([{ status: 'cancelled' }]);
});

it('notifies the other member of the cause', async () => {
  const { student, lecturer } = await createSupervisionFixture();

  await deleteAccount(student);

  expect(await listRecords('notifications', { read: false })).toMatchObject([
    {
      userId: lecturer.uid,
      title: 'Supervision archived because Ayu Lestari deleted their account',
    },
  ]);
});

it.each(['drafts', 'storedFiles'])('keeps the %s for the other member', async (collectionName) => {
  const { student } = await createDraftFixture();

  await deleteAccount(student);

  expect(await listRecords(collectionName)).toHaveLength(1);
});

it('deletes the supervision when its second member is deleted', async () => {
  const { student, lecturer } = await createSupervisionFixture();
  await deleteAccount(student);

  await deleteAccount(lecturer);

  expect(await listRecords('supervisions')).toEqual([]);
});

it('deletes the supervision when both members are deleted concurrently', async () => {
  const { student, lecturer } = await createSupervisionFixture();

  await Promise.all([deleteAccount(student), deleteAccount(lecturer)]);

  expect(await listRecords('supervisions')).toEqual([]);
});

it('keeps the supervision when one member repeats the deletion', async () => {
  const { student } = await createSupervisionFixture();
  await deleteAccount(student);

  await deleteAccount(student);

  expect(await listRecords('supervisions')).toMatchObject([{ deletedMemberIds: [student.uid] }]);
});

it.each([
  ['the same', 'key-1'],
  ['a new', 'key-2'],
])('completes an interrupted deletion with %s idempotency key', async (_description, retryKey) => {
  const { student } = await createSupervisionFixture();
  jest.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
  await expect(deleteAccount(student, { idempotencyKey: 'key-1' })).rejects.toThrow('unavailable');

  await deleteAccount(student, { idempotencyKey: retryKey });

  expect(await hasAuthAccount(student.uid)).toBe(false);
});
