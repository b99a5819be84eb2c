import { screen, waitFor } from '@testing-library/react-native';

import { listRecords } from '@/tests/support/records';
import { fillField, pressButton } from '@/tests/support/screen-actions';

/** Types `text` in the composer, presses Send and waits until the composer is empty. */
export async function submitMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

/** The bodies of the thread's messages on the server, oldest first. */
export async function listMessageBodies(supervisionId) {
  const messages = await listRecords('messages', { supervisionId });
  return messages.sort((a, b) => a.sentAt - b.sentAt).map(({ body }) => body);
}
