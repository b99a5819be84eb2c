import { createApprovedMeeting } from '@/dev/backend/meeting-fixture';
import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { createAuthAccount, runCommandAs } from '@/dev/backend/test-user';
import { MINUTE_MS } from '@/domain/time';
import { getRecord, listRecords } from '@/tests/support/records';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

it.each([
  { fullName: 'Ayu Lestari Putri' },
  { idNumber: '0012' },
  { locale: 'id' },
  { timeZone: 'Asia/Makassar' },
  { reminderLeadMin: 15 },
  { reminderLeadMin: 1440 },
])('changes only %j', async (changes) => {
  const student = await createStudent();
  const user = await getRecord('users', student.uid);

  await runCommandAs(student, 'updateProfile', changes);

  expect(await getRecord('users', student.uid)).toEqual({ ...user, ...changes });
});

it.each([
  { role: 'lecturer', email: 'x@kampus.example', pushId: 'phone-1' },
  { fullName: null, idNumber: null, locale: null, timeZone: null, reminderLeadMin: null },
])('changes nothing for %j', async (input) => {
  const student = await createStudent();
  const user = await getRecord('users', student.uid);

  await runCommandAs(student, 'updateProfile', input);

  expect(await getRecord('users', student.uid)).toEqual(user);
});

it.each([{ fullName: ' ' }, { idNumber: '' }, { reminderLeadMin: 14 }, { reminderLeadMin: 1441 }])(
  'rejects %j',
  async (input) => {
    const result = runCommandAs(await createStudent(), 'updateProfile', input);

    await expect(result).rejects.toMatchObject({ reason: 'invalid_input' });
  },
);

it('rejects an account without a profile', async () => {
  const result = runCommandAs(await createAuthAccount(), 'updateProfile', { locale: 'id' });

  await expect(result).rejects.toMatchObject({ reason: 'forbidden' });
});

it.each([
  ['student', 'fullName', 'studentName'],
  ['student', 'idNumber', 'studentIdNumber'],
  ['lecturer', 'fullName', 'lecturerName'],
  ['lecturer', 'idNumber', 'lecturerIdNumber'],
])("copies a %s's %s to the supervision's %s", async (role, userField, supervisionField) => {
  const fixture = await createSupervisionFixture();
  const supervision = await getRecord('supervisions', fixture.supervisionId);

  await runCommandAs(fixture[role], 'updateProfile', { [userField]: 'Corrected' });

  expect(await getRecord('supervisions', supervision.id)).toEqual({
    ...supervision,
    [supervisionField]: 'Corrected',
  });
});

it('copies a name to an ended supervision', async () => {
  const fixture = await createSupervisionFixture();
  await setSupervisionStatus(fixture, 'completed');

  await runCommandAs(fixture.student, 'updateProfile', { fullName: 'Yohanes' });

  expect(await listRecords('supervisions')).toMatchObject([{ studentName: 'Yohanes' }]);
});

it("moves only the caller's meeting reminder to a new lead time", async () => {
  const fixture = await createSupervisionFixture();
  const { startAt } = await createApprovedMeeting(fixture);

  await runCommandAs(fixture.student, 'updateProfile', { reminderLeadMin: 15 });

  const reminders = await listRecords('reminders');
  expect(Object.fromEntries(reminders.map(({ userId, dueAt }) => [userId, dueAt]))).toEqual({
    [fixture.student.uid]: startAt - 15 * MINUTE_MS,
    [fixture.lecturer.uid]: startAt - 60 * MINUTE_MS,
  });
});
