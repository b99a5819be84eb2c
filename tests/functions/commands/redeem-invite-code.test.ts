import { createLecturer, createStudent } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getRecord, listRecords } from '@/tests/support/records';

const NOW = Date.UTC(2027, 0, 11);
const INVALID_CODE_ERROR = { reason: 'invalid_invite_code' };

async function createInviteFixture() {
  const [student, lecturer] = await Promise.all([createStudent(), createLecturer()]);
  const { code } = await runCommandAs(lecturer, 'createInviteCode', {}, { now: NOW });
  return { student, lecturer, code };
}

function redeemCode({
  student,
  code,
  thesisTitle = 'Rice leaf disease',
  now = NOW,
  idempotencyKey,
}) {
  return runCommandAs(student, 'redeemInviteCode', { code, thesisTitle }, { now, idempotencyKey });
}

async function redeemUnknownCodes(student, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(redeemCode({ student, code: '000000' })).rejects.toMatchObject(INVALID_CODE_ERROR);
  }
}

it("creates an active supervision with both members' names and ID numbers", async () => {
  const fixture = await createInviteFixture();

  const { supervisionId } = await redeemCode(fixture);

  expect(await getRecord('supervisions', supervisionId)).toMatchObject({
    memberIds: [fixture.student.uid, fixture.lecturer.uid],
    studentName: 'Ayu Lestari',
    studentIdNumber: 'D121201045',
    lecturerName: 'Dr. Sri Wahyuni, M.Kom.',
    lecturerIdNumber: '0012038501',
    thesisTitle: 'Rice leaf disease',
    status: 'active',
    createdAt: NOW,
  });
});

it('notifies only the lecturer', async () => {
  const fixture = await createInviteFixture();

  const { supervisionId } = await redeemCode(fixture);

  expect(await listRecords('notifications')).toMatchObject([
    { userId: fixture.lecturer.uid, refId: supervisionId, title: 'Supervision started' },
  ]);
});

it.each([' ', '-', '–', '\u00a0', '\u200b'])(
  'accepts a lowercase code with separator=%j',
  async (separator) => {
    const { student, code } = await createInviteFixture();
    const typedCode = ` ${code.slice(0, 3)}${separator}${code.slice(3)}\n`.toLowerCase();

    await redeemCode({ student, code: typedCode });

    expect(await getRecord('inviteCodes', code)).toMatchObject({ usedBy: student.uid });
  },
);

it.each(['', '/', 'K7M', 'K7M4QX9'])('rejects code=%j', async (code) => {
  const student = await createStudent();

  await expect(redeemCode({ student, code })).rejects.toMatchObject(INVALID_CODE_ERROR);
});

it('rejects an unknown code again when its idempotency key is reused', async () => {
  const request = { student: await createStudent(), code: '000000', idempotencyKey: 'key-1' };
  await Promise.allSettled([redeemCode(request)]);

  await expect(redeemCode(request)).rejects.toMatchObject(INVALID_CODE_ERROR);
});

it('accepts a code in the last millisecond of its 7 days', async () => {
  const fixture = await createInviteFixture();

  await redeemCode({ ...fixture, now: NOW + 7 * DAY_MS - 1 });

  expect(await listRecords('supervisions')).toHaveLength(1);
});

it('rejects a code after 7 days', async () => {
  const fixture = await createInviteFixture();

  const result = redeemCode({ ...fixture, now: NOW + 7 * DAY_MS });

  await expect(result).rejects.toMatchObject(INVALID_CODE_ERROR);
});

it('rejects a used code', async () => {
  const fixture = await createInviteFixture();
  await redeemCode({ ...fixture, student: await createStudent() });

  await expect(redeemCode(fixture)).rejects.toMatchObject(INVALID_CODE_ERROR);
});

it('links one of two students who redeem a code concurrently', async () => {
  const { student, code } = await createInviteFixture();
  const secondStudent = await createStudent();

  await Promise.allSettled([
    redeemCode({ student, code }),
    redeemCode({ student: secondStudent, code }),
  ]);

  const { usedBy } = await getRecord('inviteCodes', code);
  expect(await listRecords('supervisions')).toMatchObject([{ studentId: usedBy }]);
});

it('rejects a lecturer', async () => {
  const { lecturer, code } = await createInviteFixture();

  const result = redeemCode({ student: lecturer, code });

  await expect(result).rejects.toMatchObject({ reason: 'forbidden' });
});

it('rejects a blank thesisTitle', async () => {
  const fixture = await createInviteFixture();

  const result = redeemCode({ ...fixture, thesisTitle: '  ' });

  await expect(result).rejects.toMatchObject({ reason: 'invalid_input' });
});

describe('the rate limit', () => {
  it('rejects a valid code after 10 failures in an hour', async () => {
    const fixture = await createInviteFixture();
    await redeemUnknownCodes(fixture.student, 10);

    const result = redeemCode({ ...fixture, now: NOW + HOUR_MS - 1 });

    await expect(result).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  it('checks only one of two concurrent codes after 9 failures', async () => {
    const student = await createStudent();
    await redeemUnknownCodes(student, 9);

    const reasons = await Promise.all(
      ['000000', '111111'].map((code) =>
        redeemCode({ student, code }).catch(({ reason }) => reason),
      ),
    );

    expect(reasons.sort()).toEqual(['invalid_invite_code', 'rate_limited']);
  });

  it('ends an hour after the failures', async () => {
    const fixture = await createInviteFixture();
    await redeemUnknownCodes(fixture.student, 10);

    await redeemCode({ ...fixture, now: NOW + HOUR_MS });

    expect(await listRecords('supervisions')).toHaveLength(1);
  });

  it("does not count another account's failures", async () => {
    const fixture = await createInviteFixture();
    await redeemUnknownCodes(await createStudent(), 10);

    await redeemCode(fixture);

    expect(await listRecords('supervisions')).toHaveLength(1);
  });
});
