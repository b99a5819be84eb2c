import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { MAX_MESSAGE_LENGTH } from '@/domain/messages/message';
import { isBlankText } from '@/domain/text';
import {
  getClient,
  seedDocuments,
  setUpRulesEnvironment,
  SIGNED_OUT,
} from '@/tests/rules/rules-environment';

const memberIds = ['student', 'lecturer'];

const VALID_MESSAGE = {
  supervisionId: 'active',
  memberIds,
  senderId: 'student',
  body: 'Selamat pagi, Bu.',
  draftRef: null,
  sentAt: serverTimestamp(),
  readAt: null,
};

const BLANK_CHARACTERS = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code))
  .filter(isBlankText)
  .join('');

function getMessageReference(caller, messageId = 'message-1') {
  return doc(getClient(caller), 'messages', messageId);
}

function createMessage(caller, overrides = {}) {
  return setDoc(getMessageReference(caller), { ...VALID_MESSAGE, senderId: caller, ...overrides });
}

setUpRulesEnvironment();

beforeEach(() =>
  seedDocuments({
    'supervisions/active': { memberIds, status: 'active' },
    'supervisions/completed': { memberIds, status: 'completed' },
    'supervisions/archived': { memberIds, status: 'archived' },
    'supervisions/second': { memberIds: ['student', 'lecturer2'], status: 'active' },
    'drafts/activeDraft': { supervisionId: 'active', memberIds },
    'drafts/secondDraft': { supervisionId: 'second', memberIds: ['student', 'lecturer2'] },
  }),
);

describe('creating a message', () => {
  it.each(memberIds)('allows the %s', async (caller) => {
    await assertSucceeds(createMessage(caller));
  });

  it.each(['outsider', 'lecturer2', SIGNED_OUT])('denies caller=%s', async (caller) => {
    await assertFails(createMessage(caller));
  });

  it('denies an outsider who is in the memberIds of the message', async () => {
    await assertFails(createMessage('outsider', { memberIds: ['outsider', 'lecturer'] }));
  });

  it.each([
    ['a body at the limit', { body: 'a'.repeat(MAX_MESSAGE_LENGTH) }],
    ['emoji at the limit', { body: '🙏'.repeat(MAX_MESSAGE_LENGTH / 2) }],
    ['a body with empty lines', { body: '\nBab 1\n\nBab 2\n' }],
    ['a draftRef of the same supervision', { draftRef: 'activeDraft' }],
    ['an empty body with a draftRef', { body: '', draftRef: 'activeDraft' }],
  ])('allows %s', async (_description, overrides) => {
    await assertSucceeds(createMessage('student', overrides));
  });

  it.each([
    ["the other member's senderId", { senderId: 'lecturer' }],
    ["a sentAt from the client's clock", { sentAt: new Date() }],
    ['a readAt', { readAt: serverTimestamp() }],
    ['memberIds with an outsider', { memberIds: [...memberIds, 'outsider'] }],
    ['memberIds without the other member', { memberIds: ['student'] }],
    ["another supervision's memberIds", { supervisionId: 'second' }],
    ['a completed supervision', { supervisionId: 'completed' }],
    ['an archived supervision', { supervisionId: 'archived' }],
    ['a missing supervision', { supervisionId: 'missing' }],
    ['a supervisionId with a slash', { supervisionId: 'active/' }],
    ["a draftRef of the sender's other supervision", { draftRef: 'secondDraft' }],
    ['a draftRef of a missing draft', { draftRef: 'missing' }],
    ['a draftRef with a slash', { draftRef: 'activeDraft/' }],
    ['a draftRef that is not a string', { draftRef: 7 }],
    ['an empty body without a draftRef', { body: '' }],
    ['a body of every blank character', { body: BLANK_CHARACTERS }],
    ['a body of spaces with a draftRef', { body: '  ', draftRef: 'activeDraft' }],
    ['a body over the limit', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['an emoji that crosses the limit', { body: `${'a'.repeat(MAX_MESSAGE_LENGTH - 1)}🙏` }],
    ['a body that is not a string', { body: ['Bab 1'] }],
    ['an additional field', { isPinned: true }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(createMessage('student', overrides));
  });

  it.each(Object.keys(VALID_MESSAGE))('denies a message without %s', async (fieldName) => {
    const message = { ...VALID_MESSAGE };
    delete message[fieldName];

    await assertFails(setDoc(getMessageReference('student'), message));
  });

  it('denies an id that a command would reject', async () => {
    await assertFails(setDoc(getMessageReference('student', 'message 1'), VALID_MESSAGE));
  });
});

describe.each(memberIds)('a stored message and the %s', (caller) => {
  beforeEach(() => createMessage('student'));

  it('denies changing the body', async () => {
    await assertFails(updateDoc(getMessageReference(caller), { body: 'Selamat sore, Bu.' }));
  });

  it('denies setting readAt', async () => {
    await assertFails(updateDoc(getMessageReference(caller), { readAt: serverTimestamp() }));
  });

  it('denies replacing it with a valid message', async () => {
    await assertFails(createMessage(caller));
  });

  it('denies deleting it', async () => {
    await assertFails(deleteDoc(getMessageReference(caller)));
  });
});
