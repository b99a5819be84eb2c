import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addNote,
  completeChapter,
  createChapter,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { createApprovedMeeting } from '@/dev/backend/meeting-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { createFakePushService } from '@/dev/fakePush';
import { sendDeadlineReminder } from '@/functions/src/reminders/send-deadline-reminder';
import { sendMeetingReminder } from '@/functions/src/reminders/send-meeting-reminder';
import {
  capturePush,
  countUnreadNotifications,
  findNotification,
} from '@/tests/support/notification-fixture';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { pressButton } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';
import { runSupervisionWrite } from '@/tests/support/supervision-write';

async function sendStoredReminder({ supervisionId }, filter, sendReminder) {
  const [reminder] = await listRecords('reminders', { supervisionId, ...filter });

  await runSupervisionWrite(supervisionId, (context, supervision) =>
    sendReminder(context, supervision, reminder),
  );
}

const DEEP_LINK_CASES = [
  {
    type: 'meeting_update',
    expectedHeading: 'Agenda',
    causeNotification: createApprovedMeeting,
  },
  {
    type: 'meeting_reminder',
    expectedHeading: 'Agenda',
    async causeNotification(fixture) {
      await createApprovedMeeting(fixture);
      await sendStoredReminder(fixture, { userId: fixture.student.uid }, sendMeetingReminder);
    },
  },
  {
    type: 'deadline',
    expectedHeading: 'Research Method',
    async causeNotification(fixture) {
      await requestRevision(await createChapter(fixture));
      await sendStoredReminder(fixture, { type: 'deadline_approaching' }, sendDeadlineReminder);
    },
  },
  {
    type: 'status_change',
    expectedHeading: 'Research Method',
    causeNotification: async (fixture) => completeChapter(await createChapter(fixture)),
  },
  {
    type: 'new_note',
    expectedHeading: 'Version 1',
    causeNotification: async (fixture) => addNote(await uploadDraft(await createChapter(fixture))),
  },
  {
    type: 'new_draft',
    role: 'lecturer',
    expectedHeading: 'Version 1',
    causeNotification: async (fixture) => uploadDraft(await createChapter(fixture)),
  },
  {
    type: 'new_message',
    role: 'lecturer',
    expectedHeading: 'Ayu Lestari',
    causeNotification: createMessage,
  },
];

async function createPush({ type, role = 'student', causeNotification }, fixtureOptions) {
  const fixture = await createSupervisionFixture(fixtureOptions);
  const user = fixture[role];
  await causeNotification(fixture);

  return { user, push: await capturePush(user, await findNotification(user, { type })) };
}

function createLogPush() {
  return createPush({
    type: 'meeting_update',
    causeNotification: ({ lecturer, supervisionId }) =>
      runCommandAs(lecturer, 'setRequiredLogEntryCount', {
        supervisionId,
        requiredLogEntryCount: 12,
      }),
  });
}

function launchFromPush(user, push) {
  const pushService = createFakePushService();
  pushService.triggerOpen(push);
  return renderApp({ user, services: { pushService } });
}

describe.each(DEEP_LINK_CASES)('a $type notification', ({ expectedHeading, ...deepLinkCase }) => {
  let user;
  let push;

  beforeAll(async () => {
    ({ user, push } = await createPush(deepLinkCase));
  });

  it('opens its record from the list', async () => {
    await renderApp({ user, url: '/notifications' });

    await pressButton(push.body);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('opens its record from a push', async () => {
    const { pushService } = await renderApp({ user });
    await screen.findByRole('button', { name: /^Notifications/ });

    await act(async () => pushService.triggerOpen(push));

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('a push that starts the app', () => {
  it('opens its record once, above Home', async () => {
    const { user, push } = await createLogPush();
    await launchFromPush(user, push);
    await screen.findByText('0 of 12');

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('marks its notification read', async () => {
    const { user, push } = await createLogPush();

    await launchFromPush(user, push);

    await waitFor(async () => expect(await countUnreadNotifications(user)).toBe(0));
  });

  it('is ignored if it is for another account', async () => {
    const { push } = await createLogPush();
    const { student } = await createSupervisionFixture({ thesisTitle: 'Queue prediction' });

    await launchFromPush(student, push);

    await screen.findByText('Queue prediction');
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  it("opens a student's second supervision while the first is selected", async () => {
    const { student } = await createSupervisionFixture();
    const lecturer = await createLecturer({ fullName: 'Budi Santoso' });
    const { push } = await createPush(
      {
        type: 'status_change',
        causeNotification: (fixture) => setSupervisionStatus(fixture, 'completed'),
      },
      { student, lecturer },
    );

    await launchFromPush(student, push);

    expect(await screen.findByRole('heading', { name: 'Budi Santoso' })).toBeOnTheScreen();
  });
});
