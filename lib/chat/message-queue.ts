import type { NewMessage, QueuedMessage, QueueStatus } from '@/lib/chat/queued-message';
import type { CrashReporter } from '@/lib/services';
import { getUnsentKey } from '@/lib/storage/storage-keys';
import { deleteKeys, listKeys, loadValue, saveValue } from '@/lib/storage/versioned-storage';

/**
 * One account's outgoing messages, oldest first. Each has its own storage entry, so that a failed
 * read or write of one cannot affect another.
 */
export class MessageQueue {
  private messages: QueuedMessage[] = [];
  private lastQueuedAt = 0;
  private readonly listeners = new Set<() => void>();
  private readonly restoration: Promise<void>;

  constructor(
    private readonly uid: string,
    private readonly crashReporter: CrashReporter,
  ) {
    this.restoration = this.reportFailure(this.restoreMessages());
  }

  readonly getMessages = (): QueuedMessage[] => this.messages;

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Rejects, and leaves the queue unchanged, if `newMessage` cannot be stored. */
  async enqueueMessage(newMessage: NewMessage): Promise<void> {
    await this.restoration;

    this.lastQueuedAt = Math.max(Date.now(), this.lastQueuedAt + 1);
    const message: QueuedMessage = { ...newMessage, status: 'queued', queuedAt: this.lastQueuedAt };

    await saveValue(this.getStorageKey(message.id), message);
    this.setMessages([...this.messages, message]);
  }

  setMessageStatus(message: QueuedMessage, status: QueueStatus): void {
    const updatedMessage = { ...message, status };
    const storedValue = status === 'sent' ? null : updatedMessage;

    void this.reportFailure(saveValue(this.getStorageKey(message.id), storedValue));
    this.setMessages(
      this.messages.map((current) => (current.id === message.id ? updatedMessage : current)),
    );
  }

  deleteMessages(messageIds: string[]): void {
    if (messageIds.length > 0) {
      void this.reportFailure(deleteKeys(messageIds.map((id) => this.getStorageKey(id))));
      this.setMessages(this.messages.filter(({ id }) => !messageIds.includes(id)));
    }
  }

  private async restoreMessages(): Promise<void> {
    const keys = await listKeys(this.getStorageKey(''));
    const entries = await Promise.all(keys.map((key) => loadValue<QueuedMessage>(key)));

    this.setMessages(entries.filter((entry) => entry !== null));
    this.lastQueuedAt = this.messages.at(-1)?.queuedAt ?? 0;
  }

  private setMessages(messages: QueuedMessage[]): void {
    this.messages = messages.sort((a, b) => a.queuedAt - b.queuedAt);
    this.listeners.forEach((listener) => listener());
  }

  private getStorageKey(messageId: string): string {
    return getUnsentKey(this.uid, `messages/${messageId}`);
  }

  private reportFailure(operation: Promise<void>): Promise<void> {
    return operation.catch((error) => this.crashReporter.reportError(error));
  }
}
