import AsyncStorage from '@react-native-async-storage/async-storage';

import { HOUR_MS } from '@/domain/time';
import { MessageQueue } from '@/lib/chat/message-queue';
import { startQueueFlush } from '@/lib/chat/queue-flush';

/** Launches a queue on the current storage and enqueues one message for each id. */
async function launchQueue(messageIds = [], uid = 'student') {
  const queue = new MessageQueue(uid, { reportError: jest.fn() });
  await Promise.all(messageIds.map((id) => queue.enqueueMessage({ id })));
  await jest.runAllTimersAsync();
  return queue;
}

async function flushQueue(queue, sendMessage) {
  const stopFlush = startQueueFlush(queue, sendMessage);
  await jest.runAllTimersAsync();
  stopFlush();
}

function listStatuses(queue) {
  return queue.getMessages().map(({ id, status }) => `${id} ${status}`);
}

jest.useFakeTimers();

afterEach(() => AsyncStorage.clear());

describe('storage', () => {
  it('keeps the order across restarts when the clock is set back', async () => {
    await launchQueue(['c', 'b']);
    jest.setSystemTime(Date.now() - HOUR_MS);
    await launchQueue(['a']);

    expect(listStatuses(await launchQueue())).toEqual(['c queued', 'b queued', 'a queued']);
  });

  it('restores the other messages when one entry is unreadable', async () => {
    await launchQueue(['a', 'b']);
    await AsyncStorage.setItem('unsent/student/messages/a', '{"formatVers');

    expect(listStatuses(await launchQueue())).toEqual(['b queued']);
  });

  it('overwrites nothing after a launch on which storage was unreadable', async () => {
    await launchQueue(['a']);
    jest.advanceTimersByTime(1);
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
    await launchQueue(['b']);

    expect(listStatuses(await launchQueue())).toEqual(['a queued', 'b queued']);
  });

  it('rejects a message and stays intact when storage is full', async () => {
    const queue = await launchQueue(['a']);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(queue.enqueueMessage({ id: 'b' })).rejects.toThrow('full');
    expect(listStatuses(queue)).toEqual(['a queued']);
  });

  it("restores none of another account's messages", async () => {
    await launchQueue(['a']);

    expect(listStatuses(await launchQueue([], 'lecturer'))).toEqual([]);
  });
});

describe('flush', () => {
  it('leaves no storage entry for a sent message', async () => {
    await flushQueue(await launchQueue(['a']), async () => 'sent');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('retries the oldest message before it sends the next', async () => {
    const sendMessage = jest.fn(async () => 'sent').mockResolvedValueOnce('queued');

    await flushQueue(await launchQueue(['a', 'b']), sendMessage);

    expect(sendMessage.mock.calls.map(([{ id }]) => id)).toEqual(['a', 'a', 'b']);
  });

  it('keeps a refused message as failed across a restart', async () => {
    await flushQueue(await launchQueue(['a']), async () => 'failed');

    expect(listStatuses(await launchQueue())).toEqual(['a failed']);
  });

  it('does not wait for a request from before a disconnection', async () => {
    const queue = await launchQueue(['a']);
    await flushQueue(queue, () => new Promise(() => {}));

    await flushQueue(queue, async () => 'sent');

    expect(listStatuses(queue)).toEqual(['a sent']);
  });

  it('ignores a refusal that arrives after the session has ended', async () => {
    const queue = await launchQueue(['a']);
    const stopFlush = startQueueFlush(queue, async () => 'failed');

    stopFlush();
    await jest.runAllTimersAsync();

    expect(listStatuses(queue)).toEqual(['a queued']);
  });
});
