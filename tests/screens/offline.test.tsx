import { screen } from '@testing-library/react-native';

import { createDraftFixture, requestRevision } from '@/dev/backend/chapter-fixture';
import { createApprovedMeeting } from '@/dev/backend/meeting-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { killApp, renderApp } from '@/tests/support/render-app';
import { resolvePath } from '@/tests/support/screen-tables';

let fixture;

beforeAll(async () => {
  fixture = await createDraftFixture();
  await requestRevision(fixture, { notes: [{ body: 'Cite a source.' }] });
  await createApprovedMeeting(fixture, { agenda: 'Dataset split' });
  await createMessage(fixture, { body: 'Selamat pagi, Bu.' });
});

it.each([
  ['Dashboard', 'student', '/', 'Dataset split'],
  ['Students', 'lecturer', '/', 'Ayu Lestari'],
  ['Chapters', 'student', '/chapters', 'Research Method'],
  [
    'Chapter detail',
    'student',
    '/supervisions/:supervisionId/chapters/:chapterId',
    'Cite a source.',
  ],
  ['Draft viewer', 'lecturer', '/supervisions/:supervisionId/drafts/:draftId', 'Cite a source.'],
  ['Meetings', 'student', '/meetings', 'Dataset split'],
  ['History', 'student', '/supervisions/:supervisionId/history', 'Research Method v1 uploaded'],
  ['Chat', 'student', '/chat', 'Selamat pagi, Bu.'],
  ['Notifications', 'lecturer', '/notifications', 'Research Method v1 uploaded'],
])('shows %s from the cache after an offline launch', async (_, role, path, text) => {
  const launchOptions = { user: fixture[role], url: resolvePath(path, fixture) };
  await renderApp(launchOptions);
  await screen.findByText(text);
  await killApp();

  await renderApp({ ...launchOptions, isOnline: false });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('does not show a list that was never loaded as empty', async () => {
  await renderApp({ user: fixture.student, url: '/notifications', isOnline: false });

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
});
