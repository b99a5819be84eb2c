import { createStudent } from '@/dev/backend/supervision-fixture';
import { createAuthAccount, runCommandAs } from '@/dev/backend/test-user';
import { getRecord, listRecords } from '@/tests/support/records';

const pushId = 'phone-1';

async function createRegisteredStudent() {
  const student = await createStudent();
  await runCommandAs(student, 'registerPushId', { pushId });
  return student;
}

describe('registerPushId', () => {
  it('stores the pushId on the user', async () => {
    const student = await createRegisteredStudent();

    expect(await getRecord('users', student.uid)).toMatchObject({ pushId });
  });

  it('keeps a pushId that is registered again', async () => {
    const student = await createRegisteredStudent();

    await runCommandAs(student, 'registerPushId', { pushId });

    expect(await getRecord('users', student.uid)).toMatchObject({ pushId });
  });

  it('removes the pushId from the previous account on the same phone', async () => {
    await createRegisteredStudent();

    const secondStudent = await createRegisteredStudent();

    expect(await listRecords('users', { pushId })).toMatchObject([{ id: secondStudent.uid }]);
  });

  it('rejects an empty pushId', async () => {
    const result = runCommandAs(await createStudent(), 'registerPushId', { pushId: '' });

    await expect(result).rejects.toMatchObject({ reason: 'invalid_input' });
  });
});

describe('unregisterPushId', () => {
  it('clears the pushId', async () => {
    const student = await createRegisteredStudent();

    await runCommandAs(student, 'unregisterPushId', { pushId });

    expect(await getRecord('users', student.uid)).toMatchObject({ pushId: null });
  });

  it("keeps the pushId of the account's other phone", async () => {
    const student = await createRegisteredStudent();

    await runCommandAs(student, 'unregisterPushId', { pushId: 'phone-2' });

    expect(await getRecord('users', student.uid)).toMatchObject({ pushId });
  });

  it("keeps another account's pushId", async () => {
    const student = await createRegisteredStudent();

    await runCommandAs(await createAuthAccount(), 'unregisterPushId', { pushId });

    expect(await getRecord('users', student.uid)).toMatchObject({ pushId });
  });
});
