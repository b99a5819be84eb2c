import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { collection, getDocsFromServer, orderBy, query, where } from 'firebase/firestore';

import { MessageQueue } from '@/lib/chat/message-queue';
import { startQueueFlush } from '@/lib/chat/queue-flush';
import { sendMessage } from '@/lib/chat/send-message';
import { getClient, seedDocuments, setUpRulesEnvironment } from '@/tests/rules/rules-environment';
import { waitUntil } from '@/tests/support/wait-until';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const FAULT_COUNT = 20;
const MESSAGES_PER_FAULT = 10;
const memberIds = ['student', 'lecturer'];
const crashReporter = { reportError: jest.fn() };

const faultArbitrary = fc.record({
  requestIndex: fc.nat(MESSAGES_PER_FAULT - 1),
  requestOutcome: fc.constantFrom('lost', 'committed', 'inFlight'),
  isRestart: fc.boolean(),
});

function buildMessage(body, draftRef = null) {
  return { id: randomUUID(), supervisionId: 's1', memberIds, senderId: 'student', body, draftRef };
}

function sendAsStudent(message) {
  return sendMessage(getClient('student'), message, crashReporter);
}

function launchQueue() {
  return new MessageQueue('student', crashReporter);
}

async function listReceivedBodies() {
  const messages = collection(getClient('lecturer'), 'messages');
  const snapshot = await getDocsFromServer(
    query(messages, where('memberIds', 'array-contains', 'lecturer'), orderBy('sentAt')),
  );

  return snapshot.docs.map((document) => document.get('body'));
}

/** Flushes `queue` and disconnects during the request at `requestIndex`, which gets no response. */
async function flushUntilFault(queue, { requestIndex, requestOutcome }) {
  let requestCount = 0;
  let isDisconnected = false;

  const stopFlush = startQueueFlush(queue, async (message) => {
    if (requestCount++ < requestIndex) {
      return sendAsStudent(message);
    }

    if (requestOutcome === 'committed') {
      await sendAsStudent(message);
    } else if (requestOutcome === 'inFlight') {
      void sendAsStudent(message);
    }
    isDisconnected = true;
    return new Promise(() => {});
  });

  await waitUntil(() => isDisconnected);
  stopFlush();
}

setUpRulesEnvironment();

beforeEach(() => seedDocuments({ 'supervisions/s1': { memberIds, status: 'active' } }));

it('reports a repeat after a lost acknowledgement as sent', async () => {
  const message = buildMessage('Selamat pagi');
  await sendAsStudent(message);

  expect(await sendAsStudent(message)).toBe('sent');
  expect(await listReceivedBodies()).toEqual(['Selamat pagi']);
});

it('reports a message that the rules refuse as failed', async () => {
  expect(await sendAsStudent(buildMessage('Selamat pagi', 'deletedDraft'))).toBe('failed');
});

it('delivers 200 messages once each, in order, across 20 disconnections and restarts', async () => {
  const expectedBodies = [];
  let queue = launchQueue();

  for (const fault of fc.sample(faultArbitrary, { seed: 1, numRuns: FAULT_COUNT })) {
    for (let index = 0; index < MESSAGES_PER_FAULT; index += 1) {
      expectedBodies.push(`Message ${expectedBodies.length}`);
      await queue.enqueueMessage(buildMessage(expectedBodies.at(-1)));
    }

    await flushUntilFault(queue, fault);
    queue = fault.isRestart ? launchQueue() : queue;
  }
  const stopFlush = startQueueFlush(queue, sendAsStudent);
  await waitUntil(() => queue.getMessages().at(-1)?.status === 'sent');
  stopFlush();

  expect(await listReceivedBodies()).toEqual(expectedBodies);
  expect(queue.getMessages().filter(({ status }) => status !== 'sent')).toEqual([]);
});
