import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { completeChapter, createChapter } from '@/dev/backend/chapter-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { createFakePushService } from '@/dev/fakePush';
import {
  capturePush,
  createStudentNotifications,
  findNotification,
} from '@/tests/support/notification-fixture';
import { renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl } from '@/tests/support/screen-actions';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());
afterEach(() => focusManager.setFocused(undefined));

function listToastMessages() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

/** The thread's query starts last, so its result means that the backlog has arrived too. */
async function launchOnChatTab(services) {
  const fixture = await createSupervisionFixture();
  await createStudentNotifications(fixture, 2);

  const { pushService } = await renderApp({ user: fixture.student, services });
  await pressControl('tab', 'Chat');
  await screen.findByText('Start the conversation');

  return { ...fixture, pushService };
}

async function causeToast(fixture) {
  await completeChapter(await createChapter(fixture, { title: 'Introduction' }));
  await screen.findByRole('button', { name: 'Introduction completed' });
}

it('announces a new notification but not the backlog, with push permission denied', async () => {
  const pushService = createFakePushService();
  pushService.setPermissionDenied(true);
  const fixture = await launchOnChatTab({ pushService });

  await causeToast(fixture);

  expect(listToastMessages()).toEqual(['Introduction completed']);
});

it('shows no toast above the list of notifications', async () => {
  const fixture = await launchOnChatTab();
  await pressControl('tab', 'Home');
  await pressControl('button', 'Notifications, 2 new');

  await completeChapter(await createChapter(fixture, { title: 'Introduction' }));

  await screen.findByRole('button', { name: /^Unread · Introduction completed/ });
  expect(listToastMessages()).toEqual([]);
});

it('announces nothing that arrives in the background', async () => {
  const fixture = await launchOnChatTab();
  await pressControl('tab', 'Home');
  await act(async () => focusManager.setFocused(false));

  await completeChapter(await createChapter(fixture));

  await screen.findByRole('button', { name: 'Notifications, 3 new' });
  expect(listToastMessages()).toEqual([]);
});

it('opens the record from the toast', async () => {
  await causeToast(await launchOnChatTab());

  await pressButton('Introduction completed');

  expect(await screen.findByRole('heading', { name: 'Introduction' })).toBeOnTheScreen();
});

it('shows no second toast when the push arrives too', async () => {
  const { pushService, ...fixture } = await launchOnChatTab();
  await causeToast(fixture);
  const push = await capturePush(fixture.student, await findNotification(fixture.student));

  await act(async () => pushService.triggerReceive(push));

  expect(listToastMessages()).toEqual(['Introduction completed']);
});

it('announces a message only if its thread is not on screen', async () => {
  const { pushService, ...fixture } = await launchOnChatTab();
  const { student, supervisionId } = fixture;
  const secondFixture = await createSupervisionFixture({ student });
  await createMessage(fixture, { sender: fixture.lecturer, body: 'First thread' });
  await createMessage(secondFixture, { sender: secondFixture.lecturer, body: 'Second thread' });
  await screen.findByRole('button', { name: 'Second thread' });

  await act(async () =>
    pushService.triggerReceive({
      body: 'First thread',
      data: { userId: student.uid, supervisionId, refType: 'thread', refId: supervisionId },
    }),
  );

  expect(listToastMessages()).toEqual(['Second thread']);
});
