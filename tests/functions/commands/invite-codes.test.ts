import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { getRecord, listRecords } from '@/tests/support/records';

describe('createInviteCode', () => {
  it('returns six characters without 0, O, 1 and I', async () => {
    const { code } = await runCommandAs(await createLecturer(), 'createInviteCode', {});

    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  });

  it('stores an unused invite that expires in 7 days', async () => {
    const lecturer = await createLecturer();
    const now = Date.now();

    const { code } = await runCommandAs(lecturer, 'createInviteCode', { label: ' Ayu ' }, { now });

    expect(await getRecord('inviteCodes', code)).toEqual({
      id: code,
      code,
      lecturerId: lecturer.uid,
      label: 'Ayu',
      expiresAt: now + 7 * DAY_MS,
      usedBy: null,
    });
  });

  it.each([undefined, null, '  '])('stores label=%j as null', async (label) => {
    const { code } = await runCommandAs(await createLecturer(), 'createInviteCode', { label });

    expect(await getRecord('inviteCodes', code)).toMatchObject({ label: null });
  });

  it('rejects a student', async () => {
    const result = runCommandAs(await createStudent(), 'createInviteCode', {});

    await expect(result).rejects.toMatchObject({ reason: 'forbidden' });
  });
});

describe('revokeInviteCode', () => {
  it('deletes the invite', async () => {
    const lecturer = await createLecturer();
    const { code } = await runCommandAs(lecturer, 'createInviteCode', {});

    await runCommandAs(lecturer, 'revokeInviteCode', { code });

    expect(await listRecords('inviteCodes')).toEqual([]);
  });

  it("rejects another lecturer's code", async () => {
    const { code } = await runCommandAs(await createLecturer(), 'createInviteCode', {});

    const result = runCommandAs(await createLecturer(), 'revokeInviteCode', { code });

    await expect(result).rejects.toMatchObject({ reason: 'not_found' });
  });

  it('rejects a used code', async () => {
    const { lecturer } = await createSupervisionFixture();
    const [{ code }] = await listRecords('inviteCodes');

    const result = runCommandAs(lecturer, 'revokeInviteCode', { code });

    await expect(result).rejects.toMatchObject({ reason: 'invalid_state' });
  });

  it('rejects an empty code', async () => {
    const result = runCommandAs(await createLecturer(), 'revokeInviteCode', { code: '' });

    await expect(result).rejects.toMatchObject({ reason: 'invalid_input' });
  });
});
