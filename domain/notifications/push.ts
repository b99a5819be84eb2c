import type { Notification } from '@/domain/notifications/notification';

export interface PushMessage {
  title: string;
  body: string;
  data: { notificationId: string } & Pick<
    Notification,
    'userId' | 'type' | 'supervisionId' | 'refType' | 'refId'
  >;
}

export type PushHandler = (message: PushMessage) => void;

/** The app's half of push delivery. `onReceive` and `onOpen` return a function that unsubscribes. */
export interface PushService {
  /** Returns this phone's push id, or null if it has none. */
  register(): Promise<string | null>;
  onReceive(handler: PushHandler): () => void;
  onOpen(handler: PushHandler): () => void;
  /** Invalidates this phone's push id. */
  unregister(): Promise<void>;
  isPermissionDenied(): Promise<boolean>;
}

/** The server's half of push delivery. */
export interface PushSender {
  sendPush(pushId: string, message: PushMessage): Promise<void>;
}
