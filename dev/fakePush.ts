import type {
  PushHandler,
  PushMessage,
  PushSender,
  PushService,
} from '@/domain/notifications/push';

export interface RecordedPush extends PushMessage {
  pushId: string;
}

export interface FakePushService extends PushService {
  readonly pushId: string;
  setPermissionDenied(isDenied: boolean): void;
  /** Simulates a push that arrives while the app is in the foreground. */
  triggerReceive(message: PushMessage): void;
  /** Simulates a tap on a push. With no `onOpen` handler yet, the first one receives it. */
  triggerOpen(message: PushMessage): void;
}

export function createFakePushSender(recordPush: (push: RecordedPush) => unknown): PushSender {
  return {
    async sendPush(pushId, message) {
      await recordPush({ pushId, ...message });
    },
  };
}

export function createFakePushService(): FakePushService {
  const pushId = `fake-push-${Math.random().toString(36).slice(2)}`;
  const receiveHandlers = new Set<PushHandler>();
  const openHandlers = new Set<PushHandler>();
  const pendingOpenMessages: PushMessage[] = [];
  let isPermissionDenied = false;

  return {
    pushId,
    register: async () => (isPermissionDenied ? null : pushId),
    unregister: async () => {},
    isPermissionDenied: async () => isPermissionDenied,

    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },

    onOpen(handler) {
      openHandlers.add(handler);
      pendingOpenMessages.splice(0).forEach((message) => handler(message));
      return () => openHandlers.delete(handler);
    },

    setPermissionDenied(isDenied) {
      isPermissionDenied = isDenied;
    },

    triggerReceive(message) {
      receiveHandlers.forEach((handler) => handler(message));
    },

    triggerOpen(message) {
      if (openHandlers.size === 0) {
        pendingOpenMessages.push(message);
      }
      openHandlers.forEach((handler) => handler(message));
    },
  };
}
