import { screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { createChapterFixture } from '@/dev/backend/chapter-fixture';
import { CHUNK_SIZE_BYTES } from '@/domain/files/chunks';
import { pickFile, renderChapter } from '@/tests/support/chapter-screens';
import { listRecords } from '@/tests/support/records';
import {
  dropNextResponse,
  failNextRequest,
  listChunkIndexes,
  recordRequestUrls,
} from '@/tests/support/request-faults';
import { pressButton } from '@/tests/support/screen-actions';
import { createRandomFile } from '@/tests/support/upload-fixture';
import { waitUntil } from '@/tests/support/wait-until';

async function openChapter() {
  const fixture = await createChapterFixture();
  const services = await renderChapter(fixture);
  await screen.findByRole('button', { name: 'Upload version 1' });

  return { ...fixture, services };
}

async function uploadUntilFailure(services, sizeBytes) {
  await pickFile(services, createRandomFile(sizeBytes));
  await waitUntil(() => screen.queryByRole('button', { name: 'Retry' }));
}

/** Returns the indexes of the chunks that the retry sent. */
async function retryUpload() {
  const requestUrls = recordRequestUrls();

  await pressButton('Retry');
  await screen.findByRole('button', { name: /^Upload version/ });

  return listChunkIndexes(requestUrls);
}

it('has no draft after a failure at 90%, and sends only the last chunk on retry', async () => {
  const { services, chapterId } = await openChapter();
  failNextRequest(/chunkIndex=9/, () => waitUntil(() => screen.queryByText('Uploading · 90%')));
  await uploadUntilFailure(services, 10 * CHUNK_SIZE_BYTES);
  const draftsBeforeRetry = await listRecords('drafts', { chapterId });

  const chunkIndexes = await retryUpload();

  expect(draftsBeforeRetry).toEqual([]);
  expect(chunkIndexes).toEqual([9]);
  expect(await listRecords('drafts', { chapterId })).toHaveLength(1);
});

it('sends no chunk again when only createDraft failed', async () => {
  const { services, chapterId } = await openChapter();
  failNextRequest(/createDraft/);
  await uploadUntilFailure(services);

  const chunkIndexes = await retryUpload();

  expect(chunkIndexes).toEqual([]);
  expect(await listRecords('drafts', { chapterId })).toHaveLength(1);
});

it('creates one draft, event and notification when retried after a lost response', async () => {
  const { services, supervisionId } = await openChapter();
  await disableNetwork(services.firebase.firestore);
  dropNextResponse(/createDraft/);
  await uploadUntilFailure(services);

  await retryUpload();

  expect(await listRecords('drafts', { supervisionId })).toHaveLength(1);
  expect(await listRecords('activityEvents', { supervisionId, type: 'draft' })).toHaveLength(1);
  expect(await listRecords('notifications', { supervisionId, type: 'new_draft' })).toHaveLength(1);
});

it('needs no retry when the listener delivers a draft whose response was lost', async () => {
  const { services } = await openChapter();
  dropNextResponse(/createDraft/);

  await pickFile(services, createRandomFile());

  expect(await screen.findByRole('button', { name: 'Upload version 2' })).toBeOnTheScreen();
});
