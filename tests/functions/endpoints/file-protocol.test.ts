import { closeAllClients, createSignedInClient } from '@/dev/backend/signed-in-client';
import { MAX_FILE_SIZE_BYTES } from '@/domain/files/validate-file';
import { createUploadFixture, FUNCTIONS_URL, hasStoredBytes } from '@/tests/support/upload-fixture';

let fixture;
let idToken;

function putChunk({
  key = fixture.key,
  query = 'chunkIndex=0&sizeBytes=4',
  body = '%PDF',
  headers,
}) {
  return fetch(`${FUNCTIONS_URL}/handleFileRequest/${key}?${query}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/pdf', ...headers },
    body,
  });
}

beforeEach(async () => {
  fixture = await createUploadFixture();
  const { auth } = await createSignedInClient(fixture.student);
  idToken = await auth.currentUser.getIdToken();
});

afterEach(closeAllClients);

it('assembles chunks that arrive in reverse order with no POST before them', async () => {
  const firstChunk = 'a'.repeat(1_000_000);

  await putChunk({ query: 'chunkIndex=1&sizeBytes=1000001', body: 'b' });
  await putChunk({ query: 'chunkIndex=0&sizeBytes=1000001', body: firstChunk });

  expect(await hasStoredBytes(fixture.store, fixture.key, Buffer.from(`${firstChunk}b`))).toBe(
    true,
  );
});

it.each(['', 'Bearer invalid'])('returns 401 for Authorization=%j', async (authorization) => {
  const response = await putChunk({ headers: { Authorization: authorization } });

  expect(response.status).toBe(401);
});

it.each([
  ['an unsupported Content-Type', { headers: { 'Content-Type': 'text/html' } }],
  ['sizeBytes=0', { query: 'chunkIndex=0&sizeBytes=0', body: '' }],
  [
    'sizeBytes over the limit',
    { query: `chunkIndex=0&sizeBytes=${MAX_FILE_SIZE_BYTES + 1}`, body: 'a'.repeat(1_000_000) },
  ],
  ['a missing chunkIndex', { query: 'sizeBytes=4' }],
  ['a negative chunkIndex', { query: 'chunkIndex=-1&sizeBytes=4' }],
  ['a chunkIndex past the end', { query: 'chunkIndex=1&sizeBytes=4' }],
  ['an empty chunk', { body: '' }],
  ['a truncated chunk', { body: '%PD' }],
  ['an oversized chunk', { body: '%PDF-' }],
  ['a key outside drafts and notes', { key: 'supervision/users/id' }],
  ['a key with a file name', { key: 'supervision/drafts/id/bab1.pdf' }],
])('rejects %s as invalid_input', async (_, request) => {
  const response = await putChunk(request);

  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ reason: 'invalid_input' });
});
