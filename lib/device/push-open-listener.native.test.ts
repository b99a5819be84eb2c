import { setImmediate as flushPromises } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPushOpenListener } from '@/lib/device/push-open-listener';
import {
  createExpoNotification,
  notificationEmitter,
  notificationsModule,
  PUSH_MESSAGE,
  resetNotificationsModule,
} from '@/tests/support/mock-expo-notifications';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/tests/support/mock-expo-notifications').notificationsModule,
);

const handler = jest.fn();

function emitResponse(notification = createExpoNotification()) {
  notificationsModule.getLastNotificationResponse.mockReturnValue({ notification });
  notificationEmitter.emit('response', { notification });
}

async function getDeliveredMessages() {
  await flushPromises();
  return handler.mock.calls.flat();
}

beforeEach(async () => {
  handler.mockClear();
  resetNotificationsModule();
  await AsyncStorage.clear();
});

it('delivers the tap that started the app', async () => {
  emitResponse();

  createPushOpenListener()(handler);

  expect(await getDeliveredMessages()).toEqual([PUSH_MESSAGE]);
});

it('delivers the starting tap once when it also arrives as an event', async () => {
  emitResponse();
  createPushOpenListener()(handler);

  emitResponse();

  expect(await getDeliveredMessages()).toHaveLength(1);
});

it('does not deliver a tap again after a restart', async () => {
  emitResponse();
  createPushOpenListener()(jest.fn());
  await flushPromises();

  createPushOpenListener()(handler);

  expect(await getDeliveredMessages()).toEqual([]);
});

it('delivers the starting tap to the next handler when the first unsubscribes at once', async () => {
  emitResponse();
  const onOpen = createPushOpenListener();
  const unsubscribe = onOpen(jest.fn());

  unsubscribe();
  onOpen(handler);

  expect(await getDeliveredMessages()).toHaveLength(1);
});

it('delivers a tap on a later push for the same notification', async () => {
  createPushOpenListener()(handler);

  emitResponse(createExpoNotification({}, 1000));
  emitResponse(createExpoNotification({}, 2000));

  expect(await getDeliveredMessages()).toHaveLength(2);
});

it("accepts Android's intent extras, which have no text and additional keys", async () => {
  createPushOpenListener()(handler);
  const data = { ...PUSH_MESSAGE.data, 'google.ttl': 2419200 };

  emitResponse(createExpoNotification({ title: null, body: undefined, data }));

  expect(await getDeliveredMessages()).toEqual([{ title: '', body: '', data: PUSH_MESSAGE.data }]);
});

it('ignores the extras of an intent that is not a push', async () => {
  createPushOpenListener()(handler);

  emitResponse(createExpoNotification({ data: { profile: 0 } }));

  expect(await getDeliveredMessages()).toEqual([]);
});
