import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import type { SupervisionFixture } from '@/dev/backend/supervision-fixture';
import type { TestUser } from '@/dev/backend/test-user';
import type { Message } from '@/domain/messages/message';
import { getCollection } from '@/functions/src/database/collections';

interface MessageOptions extends Partial<
  Pick<Message, 'id' | 'body' | 'draftRef' | 'sentAt' | 'readAt'>
> {
  /** Defaults to the student. */
  sender?: TestUser;
}

function buildMessage(
  { student, lecturer, supervisionId }: SupervisionFixture,
  { sender = student, ...fields }: MessageOptions,
): Message {
  return {
    id: randomUUID(),
    supervisionId,
    memberIds: [student.uid, lecturer.uid],
    senderId: sender.uid,
    body: 'Selamat pagi, Bu.',
    draftRef: null,
    sentAt: Date.now(),
    readAt: null,
    ...fields,
  };
}

/** Writes a message with the Admin SDK, which unlike a client can choose `sentAt` and `readAt`. */
export async function createMessage(
  fixture: SupervisionFixture,
  options: MessageOptions = {},
): Promise<Message> {
  const message = buildMessage(fixture, options);
  await getCollection('messages').doc(message.id).set(message);
  return message;
}

/** Writes one message for each element of `optionsList`, in one commit. */
export async function createMessages(
  fixture: SupervisionFixture,
  optionsList: MessageOptions[],
): Promise<Message[]> {
  const messages = optionsList.map((options) => buildMessage(fixture, options));

  const batch = getFirestore().batch();
  for (const message of messages) {
    batch.set(getCollection('messages').doc(message.id), message);
  }
  await batch.commit();

  return messages;
}
