import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMessage, createMessages } from '@/dev/backend/message-fixture';
import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import { getRecord } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import {
  doublePressButton,
  fillField,
  pressButton,
  pressControl,
  setOnline,
} from '@/tests/support/screen-actions';
import { listSentCommandNames } from '@/tests/support/sent-commands';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

let fixture;

async function openStudentThread() {
  const services = await renderApp({ user: fixture.student, url: '/chat' });
  await screen.findByText('Start the conversation');
  return services;
}

async function receiveUnreadMessage() {
  const message = await createMessage(fixture, { sender: fixture.lecturer });
  await screen.findByRole('tab', { name: 'Chat, 1 new' });
  await screen.findAllByText(message.body, { includeHiddenElements: true });
  return message;
}

beforeEach(async () => {
  fixture = await createSupervisionFixture();
  focusManager.setFocused(true);
});

it('leaves a message unread while another tab is open', async () => {
  await openStudentThread();
  await pressControl('tab', 'Home');

  await receiveUnreadMessage();

  expect(listSentCommandNames()).not.toContain('markMessagesRead');
});

describe('a message that arrives in the background', () => {
  let message;

  beforeEach(async () => {
    await openStudentThread();
    await act(async () => focusManager.setFocused(false));
    message = await receiveUnreadMessage();
  });

  it('stays unread', () => {
    expect(listSentCommandNames()).not.toContain('markMessagesRead');
  });

  it('becomes read on return', async () => {
    await act(async () => focusManager.setFocused(true));

    await waitFor(async () =>
      expect((await getRecord('messages', message.id)).readAt).not.toBeNull(),
    );
  });
});

it('omits the thread on screen from the tab badge before the server marks it read', async () => {
  const services = await openStudentThread();
  await pressControl('tab', 'Home');
  await receiveUnreadMessage();
  await setOnline(services, false);

  await pressControl('tab', 'Chat, 1 new');

  expect(await screen.findByLabelText('Chat')).toBeSelected();
});

it("counts only received, unread messages on the lecturer's tab and thread", async () => {
  await createMessages(fixture, [{}, {}, { readAt: Date.now() }, { sender: fixture.lecturer }]);

  await renderApp({ user: fixture.lecturer, url: '/chat' });

  expect(await screen.findByLabelText('2 unread')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Chats, 2 new' })).toBeOnTheScreen();
});

it('removes the count of a supervision that ends', async () => {
  await createMessage(fixture);
  await renderApp({ user: fixture.lecturer, url: '/chat' });
  await screen.findByRole('tab', { name: 'Chats, 1 new' });

  await setSupervisionStatus(fixture, 'archived');

  expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
});

it("leads a student to the second supervisor's unread message", async () => {
  const lecturer = await createLecturer({ fullName: 'Budi Santoso' });
  const secondFixture = await createSupervisionFixture({ student: fixture.student, lecturer });
  await createMessage(secondFixture, { sender: lecturer, body: 'See me on Friday.' });
  await openStudentThread();

  await pressButton('Switch to Budi Santoso, 1 new');

  expect(await screen.findByText('See me on Friday.')).toBeOnTheScreen();
});

it('opens a thread once on a double tap', async () => {
  await renderApp({ user: fixture.lecturer, url: '/chat' });

  await doublePressButton('Ayu Lestari');
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

it("filters the lecturer's threads by name", async () => {
  const student = await createStudent({ fullName: 'Bagas Pratama' });
  await createSupervisionFixture({ student, lecturer: fixture.lecturer });
  await renderApp({ user: fixture.lecturer, url: '/chat' });

  await fillField('Search name, number or title', ' bagas');

  expect(await screen.findByText('Bagas Pratama')).toBeOnTheScreen();
  expect(screen.queryByText('Ayu Lestari')).not.toBeOnTheScreen();
});
