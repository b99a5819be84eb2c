import { screen } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createChapter, createChapterFixture } from '@/dev/backend/chapter-fixture';
import { createSignedInClient } from '@/dev/backend/signed-in-client';
import { killApp, renderApp } from '@/tests/support/render-app';

async function openUncachedChapterWithoutServer() {
  const fixture = await createChapterFixture();
  await renderApp({ user: fixture.student });
  await screen.findByText('Research Method');
  await killApp();

  const { supervisionId, chapterId } = await createChapter(fixture, { title: 'Conclusion' });
  const firebase = await createSignedInClient(fixture.student);
  await disableNetwork(firebase.firestore);

  const url = `/supervisions/${supervisionId}/chapters/${chapterId}`;
  return renderApp({ user: fixture.student, url, services: { firebase } });
}

it('reports a record that is newer than the cache as not saved yet', async () => {
  await openUncachedChapterWithoutServer();

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
});

it('opens a record that is newer than the cache when the server answers', async () => {
  const { firebase } = await openUncachedChapterWithoutServer();

  await enableNetwork(firebase.firestore);

  expect(await screen.findByRole('heading', { name: 'Conclusion' })).toBeOnTheScreen();
});
