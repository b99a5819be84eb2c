import { createChapterFixture, requestRevision } from '@/dev/backend/chapter-fixture';
import {
  createApprovedMeeting,
  createDoneMeeting,
  createRequestedMeeting,
} from '@/dev/backend/meeting-fixture';
import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { listRecords } from '@/tests/support/records';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

it.each(['active', 'completed', 'archived'])(
  'rejects status=%s from an outsider',
  async (status) => {
    const fixture = await createSupervisionFixture();

    const result = setSupervisionStatus(fixture, status, await createLecturer());

    await expect(result).rejects.toMatchObject({ reason: 'not_found' });
  },
);

describe('an active supervision', () => {
  it.each([
    ['archived', 'student', 'Supervision archived'],
    ['archived', 'lecturer', 'Supervision archived'],
    ['completed', 'lecturer', 'Supervision completed'],
  ])('is %s by the %s, with an event', async (status, role, summary) => {
    const fixture = await createSupervisionFixture();

    await setSupervisionStatus(fixture, status, fixture[role]);

    expect(await listRecords('supervisions')).toMatchObject([{ status }]);
    expect(await listRecords('activityEvents', { actorId: fixture[role].uid })).toContainEqual(
      expect.objectContaining({ type: 'status', summary }),
    );
  });

  it.each([
    ['completed', 'student', 'forbidden'],
    ['active', 'lecturer', 'invalid_state'],
  ])('rejects status=%s from the %s as %s', async (status, role, reason) => {
    const fixture = await createSupervisionFixture();

    const result = setSupervisionStatus(fixture, status, fixture[role]);

    await expect(result).rejects.toMatchObject({ reason });
  });
});

describe('ending a supervision', () => {
  it.each([
    ['requested', 'cancelled', createRequestedMeeting],
    ['approved', 'cancelled', createApprovedMeeting],
    ['done', 'done', createDoneMeeting],
  ])('leaves a meeting that was %s as %s', async (_status, expectedStatus, createMeeting) => {
    const fixture = await createSupervisionFixture();
    await createMeeting(fixture);

    await setSupervisionStatus(fixture, 'completed');

    expect(await listRecords('meetings')).toMatchObject([{ status: expectedStatus }]);
  });

  it('deletes its meeting and deadline reminders', async () => {
    const fixture = await createChapterFixture();
    await createApprovedMeeting(fixture);
    await requestRevision(fixture);

    await setSupervisionStatus(fixture, 'archived');

    expect(await listRecords('reminders')).toEqual([]);
  });

  it('deactivates its chapters', async () => {
    await setSupervisionStatus(await createChapterFixture(), 'archived');

    expect(await listRecords('chapters')).toMatchObject([{ isActive: false }]);
  });

  it("leaves the other member's notification of the end as the only unread one", async () => {
    const fixture = await createSupervisionFixture();
    await createApprovedMeeting(fixture);

    await setSupervisionStatus(fixture, 'completed');

    expect(await listRecords('notifications', { read: false })).toMatchObject([
      { userId: fixture.student.uid, translationKey: 'supervisionCompleted' },
    ]);
  });

  it.each(['chapters', 'meetings', 'reminders', 'notifications'])(
    "does not change the %s of the student's other supervision",
    async (collectionName) => {
      const activeFixture = await createChapterFixture();
      await createApprovedMeeting(activeFixture);
      const { student, supervisionId } = activeFixture;
      const records = await listRecords(collectionName, { supervisionId });

      await setSupervisionStatus(await createSupervisionFixture({ student }), 'archived');

      expect(await listRecords(collectionName, { supervisionId })).toEqual(records);
    },
  );
});

describe('an ended supervision', () => {
  it.each(['completed', 'archived'])(
    'is reactivated from %s, with its chapters',
    async (status) => {
      const fixture = await createChapterFixture();
      await setSupervisionStatus(fixture, status);

      await setSupervisionStatus(fixture, 'active');

      expect(await listRecords('supervisions')).toMatchObject([{ status: 'active' }]);
      expect(await listRecords('chapters')).toMatchObject([{ isActive: true }]);
    },
  );

  it('has its deadline reminders restored when it is reactivated', async () => {
    const fixture = await createChapterFixture();
    await requestRevision(fixture);
    await setSupervisionStatus(fixture, 'archived');

    await setSupervisionStatus(fixture, 'active');

    expect(await listRecords('reminders')).toMatchObject([
      { type: 'deadline_approaching' },
      { type: 'deadline_passed' },
    ]);
  });

  it.each([
    ['active', 'forbidden'],
    ['archived', 'supervision_inactive'],
  ])('rejects status=%s from the student as %s', async (status, reason) => {
    const fixture = await createSupervisionFixture();
    await setSupervisionStatus(fixture, 'completed');

    const result = setSupervisionStatus(fixture, status, fixture.student);

    await expect(result).rejects.toMatchObject({ reason });
  });

  it("cannot be reactivated after the student's account is deleted", async () => {
    const fixture = await createSupervisionFixture();
    await runCommandAs(fixture.student, 'deleteAccount', {});

    const result = setSupervisionStatus(fixture, 'active');

    await expect(result).rejects.toMatchObject({ reason: 'invalid_state' });
  });
});
