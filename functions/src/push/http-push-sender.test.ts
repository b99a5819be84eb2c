import { createHttpPushSender } from '@/functions/src/push/http-push-sender';

const gatewayUrl = 'https://push.example/send';
const message = { title: 'Ayu Lestari', body: 'Selamat pagi', data: { refType: 'thread' } };
const pushSender = createHttpPushSender({ value: () => gatewayUrl }, { value: () => 'secret' });

function mockGateway(status) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status }));
}

afterEach(() => jest.restoreAllMocks());

it('posts the push as JSON with the bearer token', async () => {
  const fetchMock = mockGateway(202);

  await pushSender.sendPush('push-1', message);

  const [url, { method, headers, body }] = fetchMock.mock.lastCall;
  expect({ url, method, headers, body: JSON.parse(body) }).toEqual({
    url: gatewayUrl,
    method: 'POST',
    headers: { Authorization: 'Bearer secret', 'Content-Type': 'application/json' },
    body: { pushId: 'push-1', ...message },
  });
});

it('rejects when the gateway returns an error status', async () => {
  mockGateway(503);

  await expect(pushSender.sendPush('push-1', message)).rejects.toThrow('status=503');
});
