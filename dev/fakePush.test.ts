import { createFakePushService } from '@/dev/fakePush';

const message = { title: 'Ayu Lestari', body: 'Selamat pagi', data: {} };

it('registers no pushId when permission is denied', async () => {
  const pushService = createFakePushService();

  pushService.setPermissionDenied(true);

  expect(await pushService.register()).toBeNull();
});

it('delivers a push that was opened before any handler once', () => {
  const pushService = createFakePushService();
  const handler = jest.fn();
  pushService.triggerOpen(message);

  const unsubscribe = pushService.onOpen(handler);
  unsubscribe();
  pushService.onOpen(handler);

  expect(handler.mock.calls).toEqual([[message]]);
});

it('delivers received pushes until the handler unsubscribes', () => {
  const pushService = createFakePushService();
  const handler = jest.fn();
  const unsubscribe = pushService.onReceive(handler);

  pushService.triggerReceive(message);
  unsubscribe();
  pushService.triggerReceive(message);

  expect(handler.mock.calls).toEqual([[message]]);
});
