import { FirebaseError } from 'firebase/app';

import { sendFileRequest } from '@/lib/files/send-file-request';
import { NetworkError } from '@/lib/network-error';

const request = { method: 'DELETE', url: 'https://functions.example/key', timeoutMs: 1000 };
let fetchMock;

function createAuth(getIdToken = async () => 'token') {
  return { authStateReady: async () => {}, currentUser: { getIdToken } };
}

beforeEach(() => {
  fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('rejects with a NetworkError when no response arrives within timeoutMs', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );

  const rejection = sendFileRequest(createAuth(), request).catch((error) => error);
  await jest.advanceTimersByTimeAsync(request.timeoutMs);

  expect(await rejection).toBeInstanceOf(NetworkError);
});

it('rejects with a NetworkError when the ID token cannot be refreshed offline', async () => {
  const auth = createAuth(() =>
    Promise.reject(new FirebaseError('auth/network-request-failed', '')),
  );

  await expect(sendFileRequest(auth, request)).rejects.toBeInstanceOf(NetworkError);
});

it.each([
  [503, 'NetworkError'],
  [500, 'Error'],
])('rejects status=%d with name=%s', async (status, name) => {
  fetchMock.mockResolvedValue(new Response('<html></html>', { status }));

  await expect(sendFileRequest(createAuth(), request)).rejects.toMatchObject({ name });
});
