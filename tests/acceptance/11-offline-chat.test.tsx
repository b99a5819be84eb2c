import { screen } from '@testing-library/react-native';

import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { listMessageBodies, submitMessage } from '@/tests/support/chat-actions';
import { renderApp } from '@/tests/support/render-app';
import { setOnline } from '@/tests/support/screen-actions';

it('queues a message in airplane mode and delivers it after reconnecting', async () => {
  const { student, supervisionId } = await createSupervisionFixture();
  const services = await renderApp({ user: student, url: '/chat' });
  await screen.findByText('Start the conversation');

  await setOnline(services, false);
  await submitMessage('Selamat pagi, Bu.');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(await listMessageBodies(supervisionId)).toEqual([]);

  await setOnline(services, true);
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await listMessageBodies(supervisionId)).toEqual(['Selamat pagi, Bu.']);
});
