import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { createInviteCode } from '@/tests/support/invite-code';
import { listRecords } from '@/tests/support/records';
import { createArchivedFixture, setSupervisionStatus } from '@/tests/support/supervision-status';

function redeemCode(student, code) {
  return runCommandAs(student, 'redeemInviteCode', { code, thesisTitle: 'Rice leaf disease' });
}

function listActiveSupervisions() {
  return listRecords('supervisions', { status: 'active' });
}

describe('linking', () => {
  it('allows a second supervisor', async () => {
    const { student } = await createSupervisionFixture();

    await createSupervisionFixture({ student });

    expect(await listActiveSupervisions()).toHaveLength(2);
  });

  it('rejects a third supervisor', async () => {
    const { student } = await createSupervisionFixture();
    await createSupervisionFixture({ student });

    const result = createSupervisionFixture({ student });

    await expect(result).rejects.toMatchObject({ reason: 'limit_exceeded' });
  });

  it('rejects a second active supervision with one lecturer', async () => {
    const { student, lecturer } = await createSupervisionFixture();

    const result = createSupervisionFixture({ student, lecturer });

    await expect(result).rejects.toMatchObject({ reason: 'already_exists' });
  });

  it('does not count a valid code that exceeds a limit as a failed redemption', async () => {
    const { student, lecturer } = await createSupervisionFixture();

    await Promise.allSettled([createSupervisionFixture({ student, lecturer })]);

    expect(await listRecords('failedRedemptions')).toEqual([]);
  });

  it('allows the same lecturer after a supervision has ended', async () => {
    const { student, lecturer } = await createArchivedFixture();

    const { supervisionId } = await createSupervisionFixture({ student, lecturer });

    expect(await listActiveSupervisions()).toMatchObject([{ id: supervisionId }]);
  });

  it("accepts two of three lecturers' codes that are redeemed concurrently", async () => {
    const { student } = await createArchivedFixture();
    const lecturers = await Promise.all([createLecturer(), createLecturer(), createLecturer()]);
    const codes = await Promise.all(lecturers.map(createInviteCode));

    await Promise.allSettled(codes.map((code) => redeemCode(student, code)));

    expect(await listActiveSupervisions()).toHaveLength(2);
  });

  it("accepts one of a lecturer's two codes that are redeemed concurrently", async () => {
    const { student, lecturer } = await createArchivedFixture();
    const codes = await Promise.all([createInviteCode(lecturer), createInviteCode(lecturer)]);

    await Promise.allSettled(codes.map((code) => redeemCode(student, code)));

    expect(await listActiveSupervisions()).toHaveLength(1);
  });
});

describe('reactivating', () => {
  it('rejects a third supervisor', async () => {
    const fixture = await createArchivedFixture();
    await createSupervisionFixture({ student: fixture.student });
    await createSupervisionFixture({ student: fixture.student });

    const result = setSupervisionStatus(fixture, 'active');

    await expect(result).rejects.toMatchObject({ reason: 'limit_exceeded' });
  });

  it('rejects a second active supervision with one lecturer', async () => {
    const fixture = await createArchivedFixture();
    await createSupervisionFixture(fixture);

    const result = setSupervisionStatus(fixture, 'active');

    await expect(result).rejects.toMatchObject({ reason: 'already_exists' });
  });

  it('leaves one active supervision when the student links concurrently', async () => {
    const fixture = await createArchivedFixture();
    const code = await createInviteCode(fixture.lecturer);

    await Promise.allSettled([
      redeemCode(fixture.student, code),
      setSupervisionStatus(fixture, 'active'),
    ]);

    expect(await listActiveSupervisions()).toHaveLength(1);
  });
});
