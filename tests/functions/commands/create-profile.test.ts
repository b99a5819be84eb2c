import { createStudent } from '@/dev/backend/supervision-fixture';
import { createAuthAccount, runCommandAs } from '@/dev/backend/test-user';
import { getRecord } from '@/tests/support/records';

const profile = {
  fullName: 'Ayu Lestari',
  role: 'student',
  idNumber: 'D121201045',
  locale: 'id',
  timeZone: 'Asia/Makassar',
};

it("writes the user with the caller's e-mail and the default settings", async () => {
  const account = await createAuthAccount();
  const now = Date.now();

  await runCommandAs(account, 'createProfile', { ...profile, email: 'x@kampus.example' }, { now });

  expect(await getRecord('users', account.uid)).toEqual({
    ...profile,
    id: account.uid,
    email: account.email,
    reminderLeadMin: 60,
    pushId: null,
    createdAt: now,
  });
});

it('rejects a second profile, so the role is chosen once', async () => {
  const student = await createStudent();

  const result = runCommandAs(student, 'createProfile', { ...profile, role: 'lecturer' });

  await expect(result).rejects.toMatchObject({ reason: 'already_exists' });
});

it.each([
  { fullName: 'Yohanes' },
  { fullName: 'Dr. Ir. Sri Wahyuni, M.Kom.' },
  { idNumber: '0012038501' },
  { idNumber: '19850312 201012 2 001' },
])('stores %j as typed', async (fields) => {
  const student = await createStudent(fields);

  expect(await getRecord('users', student.uid)).toMatchObject(fields);
});

it('removes the extra whitespace of a pasted name and ID number', async () => {
  const student = await createStudent({ fullName: ' Ayu \n Lestari ', idNumber: 'D121201045\n' });

  expect(await getRecord('users', student.uid)).toMatchObject({
    fullName: 'Ayu Lestari',
    idNumber: 'D121201045',
  });
});

it.each([
  { fullName: '   ' },
  { idNumber: '' },
  { role: 'admin' },
  { locale: 'fr' },
  { timeZone: 'Asia/Bandung' },
])('rejects %j', async (fields) => {
  await expect(createStudent(fields)).rejects.toMatchObject({ reason: 'invalid_input' });
});

it('rejects the unexpired ID token of a deleted account', async () => {
  const student = await createStudent();
  await runCommandAs(student, 'deleteAccount', {});

  const result = runCommandAs(student, 'createProfile', profile);

  await expect(result).rejects.toMatchObject({ reason: 'forbidden' });
});
