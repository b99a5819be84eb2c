import { screen } from '@testing-library/react-native';

import { createMessage } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { submitMessage } from '@/tests/support/chat-actions';
import { listRecords } from '@/tests/support/records';
import { killApp, renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl } from '@/tests/support/screen-actions';
import { waitUntil } from '@/tests/support/wait-until';

const body = 'Is a 70/15/15 split acceptable?';

it("shows the student's message in the lecturer's open thread", async () => {
  const fixture = await createSupervisionFixture();
  await renderApp({ user: fixture.lecturer, url: `/supervisions/${fixture.supervisionId}/chat` });
  await screen.findByText('Start the conversation');

  await createMessage(fixture, { body });

  expect(await screen.findByText(body)).toBeOnTheScreen();
});

it('shows the student "Read" after the lecturer opens the thread', async () => {
  const { student, lecturer, supervisionId } = await createSupervisionFixture();
  await renderApp({ user: student });
  await pressControl('tab', 'Chat');
  await submitMessage(body);
  await screen.findByText('Sent');
  await killApp();

  await renderApp({ user: lecturer });
  await pressControl('tab', 'Chats, 1 new');
  await pressButton(body);
  await waitUntil(async () => (await listRecords('messages', { supervisionId }))[0].readAt);
  await killApp();

  await renderApp({ user: student });
  await pressControl('tab', 'Chat');
  expect(await screen.findByText('Read')).toBeOnTheScreen();
});
