import { EventEmitter } from 'node:events';

export const notificationEmitter = new EventEmitter();

function addListener(eventName, listener) {
  notificationEmitter.on(eventName, listener);
  return { remove: () => notificationEmitter.off(eventName, listener) };
}

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: (listener) => addListener('notification', listener),
  addNotificationResponseReceivedListener: (listener) => addListener('response', listener),
  addPushTokenListener: (listener) => addListener('token', listener),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
};

export function resetNotificationsModule() {
  notificationEmitter.removeAllListeners();
  Object.values(notificationsModule).forEach((member) => member.mockReset?.());

  notificationsModule.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  notificationsModule.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  notificationsModule.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
}

export const PUSH_MESSAGE = {
  title: 'Sri Wahyuni',
  body: 'Bab 1 needs revision',
  data: {
    notificationId: 'notification-1',
    userId: 'student-1',
    type: 'status_change',
    supervisionId: 'supervision-1',
    refType: 'chapter',
    refId: 'chapter-1',
  },
};

export function createExpoNotification(content = {}, date = 1000) {
  return { date, request: { identifier: 'request-1', content: { ...PUSH_MESSAGE, ...content } } };
}
