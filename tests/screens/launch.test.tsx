import { screen } from '@testing-library/react-native';

import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { corruptCache } from '@/tests/support/device-storage';
import { killApp, renderApp } from '@/tests/support/render-app';

const thesisTitle = 'Queue prediction for community health centres';

async function launchAsLinkedStudent() {
  const fixture = await createSupervisionFixture({ thesisTitle });
  await renderApp({ user: fixture.student });
  await screen.findByText(thesisTitle);
  return fixture;
}

it('shows a change from the server without a reload', async () => {
  const { student, supervisionId } = await launchAsLinkedStudent();

  await runCommandAs(student, 'renameThesis', { supervisionId, thesisTitle: 'A new title' });

  expect(await screen.findByText('A new title')).toBeOnTheScreen();
});

it('opens on cached data when offline', async () => {
  const { student } = await launchAsLinkedStudent();
  await killApp();

  await renderApp({ user: student, isOnline: false });

  expect(await screen.findByText(thesisTitle)).toBeOnTheScreen();
});

it('starts when every cache entry is unreadable', async () => {
  const { student } = await launchAsLinkedStudent();
  await killApp();
  await corruptCache(student);

  await renderApp({ user: student });

  expect(await screen.findByText(thesisTitle)).toBeOnTheScreen();
});

it('explains a link to an unknown screen', async () => {
  const { student } = await createSupervisionFixture();

  await renderApp({ user: student, url: '/unknown/path' });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
