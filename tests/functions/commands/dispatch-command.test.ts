import { createLecturer, createStudent } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { listRecords } from '@/tests/support/records';

const options = { idempotencyKey: 'key-1' };

it('returns the first result when an idempotency key is reused', async () => {
  const lecturer = await createLecturer();
  const firstResult = await runCommandAs(lecturer, 'createInviteCode', {}, options);

  const secondResult = await runCommandAs(lecturer, 'createInviteCode', {}, options);

  expect(secondResult).toEqual(firstResult);
});

it('writes once for concurrent requests with one idempotency key', async () => {
  const lecturer = await createLecturer();

  await Promise.all([
    runCommandAs(lecturer, 'createInviteCode', {}, options),
    runCommandAs(lecturer, 'createInviteCode', {}, options),
  ]);

  expect(await listRecords('inviteCodes')).toHaveLength(1);
});

it('scopes an idempotency key to the caller', async () => {
  await runCommandAs(await createLecturer(), 'createInviteCode', {}, options);

  await runCommandAs(await createLecturer(), 'createInviteCode', {}, options);

  expect(await listRecords('inviteCodes')).toHaveLength(2);
});

it.each(['unknownCommand', 'constructor'])('rejects commandName=%s', async (commandName) => {
  const student = await createStudent();

  await expect(runCommandAs(student, commandName, {})).rejects.toMatchObject({
    reason: 'invalid_input',
  });
});

it('names the invalid field of the input', async () => {
  const lecturer = await createLecturer();

  await expect(runCommandAs(lecturer, 'createInviteCode', { label: 7 })).rejects.toMatchObject({
    reason: 'invalid_input',
    message: expect.stringContaining('label'),
  });
});
