import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton } from '@/tests/support/screen-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openPendingInvite() {
  const lecturer = await createLecturer();
  const { code } = await runCommandAs(lecturer, 'createInviteCode', {});
  await renderApp({ user: lecturer, url: '/invites' });
  return code;
}

it('lists a new code with its label and expiry', async () => {
  await renderApp({ user: await createLecturer(), url: '/invites' });
  await pressButton('New invite code');
  await fillField("Student's name (optional)", 'Yohanes');

  await pressButton('Generate code');

  expect(await screen.findByText('Yohanes')).toBeOnTheScreen();
  expect(screen.getByText(/^Expires /)).toBeOnTheScreen();
});

it('copies the code alone', async () => {
  const code = await openPendingInvite();

  await pressButton(`Copy ${code}`);

  await screen.findByText('Code copied');
  expect(setStringAsync).toHaveBeenCalledWith(code);
});

it('shares an invitation that contains the code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const code = await openPendingInvite();

  await pressButton(`Share ${code}`);

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(code) });
});

it('removes a revoked code', async () => {
  const code = await openPendingInvite();

  await pressButton(`Revoke ${code}`);

  expect(await screen.findByText('No code is waiting to be used.')).toBeOnTheScreen();
});

it('lists the student of a used code as active, not pending', async () => {
  const { lecturer } = await createSupervisionFixture();

  await renderApp({ user: lecturer, url: '/invites' });

  expect(await screen.findByText('No code is waiting to be used.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Ayu Lestari' })).toBeOnTheScreen();
});

it('omits an expired code that has not been deleted yet', async () => {
  const lecturer = await createLecturer();
  await runCommandAs(lecturer, 'createInviteCode', {}, { now: Date.now() - 8 * DAY_MS });

  await renderApp({ user: lecturer, url: '/invites' });

  expect(await screen.findByText('No code is waiting to be used.')).toBeOnTheScreen();
});
