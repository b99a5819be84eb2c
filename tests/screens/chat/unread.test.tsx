import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createMessage, createMessages } from '@/dev/backend/message-fixture';
import {
  createLecturer,
  createStudent,
  createSupervisionFixture,
} from '@/dev/backend/supervision-fixture';
import * as commands from '@/lib/commands/send-command';
import { getRecord } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton, pressControl } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const sendCommand = jest.spyOn(commands, 'sendCommand');
let fixture;

function listSentCommandNames() {
  return sendCommand.mock.calls.map(([, { commandName }]) => commandName);
}

async function openStudentThread() {
  await renderApp({ user: fixture.student, url: '/chat' });
  await screen.findByText('Start the conversation');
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
  sendCommand.mockClear();
});

it('leaves a message unread while another tab is open', async () => {
  await openStudentThread();
  await pressControl('tab', 'Home');

  await receiveUnreadMessage();

  expect(listSentCommandNames()).not.toContain('markMessagesRead');
});

it('marks a message that arrived in the background as read only on return', async () => {
  await openStudentThread();
  await act(async () => focusManager.setFocused(false));
  const { id } = await receiveUnreadMessage();
  expect(listSentCommandNames()).not.toContain('markMessagesRead');

  await act(async () => focusManager.setFocused(true));

  await screen.findByLabelText('Chat');
  expect((await getRecord('messages', id)).readAt).not.toBeNull();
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

it("filters the lecturer's threads by name", async () => {
  const student = await createStudent({ fullName: 'Bagas Pratama' });
  await createSupervisionFixture({ student, lecturer: fixture.lecturer });
  await renderApp({ user: fixture.lecturer, url: '/chat' });

  await fillField('Search students', ' bagas');

  expect(await screen.findByText('Bagas Pratama')).toBeOnTheScreen();
  expect(screen.queryByText('Ayu Lestari')).not.toBeOnTheScreen();
});
