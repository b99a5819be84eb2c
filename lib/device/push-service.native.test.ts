import { setImmediate as flushPromises } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createPushService } from '@/lib/device/push-service';
import {
  createExpoNotification,
  notificationEmitter,
  notificationsModule as Notifications,
  PUSH_MESSAGE,
  resetNotificationsModule,
} from '@/tests/support/mock-expo-notifications';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/tests/support/mock-expo-notifications').notificationsModule,
);

const connectivity = { addListener: jest.fn() };

async function emitOnline() {
  connectivity.addListener.mock.lastCall[0](true);
  await flushPromises();
}

beforeEach(async () => {
  resetNotificationsModule();
  await AsyncStorage.clear();
});

describe('register', () => {
  it('returns the device token', async () => {
    expect(await createPushService(connectivity).register()).toBe('device-token');
  });

  it('returns null when permission is denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await createPushService(connectivity).register()).toBeNull();
  });

  it('returns null when the phone cannot get a token', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await createPushService(connectivity).register()).toBeNull();
  });

  it('returns a token that the phone emits after the token request has failed', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    const pushService = createPushService(connectivity);
    await pushService.register();

    notificationEmitter.emit('token', { data: 'emitted-token' });

    expect(await pushService.register()).toBe('emitted-token');
  });

  it('does not request a permission that is already granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await createPushService(connectivity).register();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    it('creates the channel before it requests permission', async () => {
      await createPushService(connectivity).register();

      expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });
  }
});

describe('isPermissionDenied', () => {
  it.each([
    [true, 'denied'],
    [false, 'granted'],
    [false, 'undetermined'],
  ])('returns %s for status=%s', async (expectedResult, status) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status });

    expect(await createPushService(connectivity).isPermissionDenied()).toBe(expectedResult);
  });
});

describe('onReceive', () => {
  it('delivers pushes until the handler unsubscribes', () => {
    const handler = jest.fn();
    const unsubscribe = createPushService(connectivity).onReceive(handler);

    notificationEmitter.emit('notification', createExpoNotification());
    unsubscribe();
    notificationEmitter.emit('notification', createExpoNotification());

    expect(handler.mock.calls).toEqual([[PUSH_MESSAGE]]);
  });

  it.each([
    ['no data', null],
    ['an unknown refType', { ...PUSH_MESSAGE.data, refType: 'exam' }],
    ['an empty refId', { ...PUSH_MESSAGE.data, refId: '' }],
  ])('ignores a push with %s', (_description, data) => {
    const handler = jest.fn();
    createPushService(connectivity).onReceive(handler);

    notificationEmitter.emit('notification', createExpoNotification({ data }));

    expect(handler).not.toHaveBeenCalled();
  });

  it('shows no system banner in the foreground', async () => {
    createPushService(connectivity);

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: false });
  });
});

describe('unregister', () => {
  async function unregisterOffline() {
    Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('No network'));
    await createPushService(connectivity).unregister();
    await flushPromises();
    Notifications.unregisterForNotificationsAsync.mockReset();
  }

  it('invalidates the token once', async () => {
    await createPushService(connectivity).unregister();
    await emitOnline();

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('clears the notification tray without waiting for the network', async () => {
    Notifications.unregisterForNotificationsAsync.mockReturnValue(new Promise(() => {}));

    await createPushService(connectivity).unregister();
    await flushPromises();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('retries a failed invalidation when the app is online after a restart', async () => {
    await unregisterOffline();

    createPushService(connectivity);
    await emitOnline();

    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('does not invalidate a token that the next account has registered', async () => {
    await unregisterOffline();

    await createPushService(connectivity).register();
    await emitOnline();

    expect(Notifications.unregisterForNotificationsAsync).not.toHaveBeenCalled();
  });
});
