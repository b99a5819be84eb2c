import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  getClient,
  seedDocuments,
  setUpRulesEnvironment,
  SIGNED_OUT,
} from '@/tests/rules/rules-environment';

const CALLERS = ['owner', 'otherMember', 'outsider', SIGNED_OUT];
const MEMBER_IDS = ['owner', 'otherMember'];

// The id and every field that a rule can inspect name the owner.
const RECORD_ID = 'owner';
const RECORD = { memberIds: MEMBER_IDS, userId: 'owner', lecturerId: 'owner', senderId: 'owner' };

const MEMBER_ACCESS = { get: MEMBER_IDS, list: MEMBER_IDS };
const OWNER_ACCESS = { get: ['owner'], list: ['owner'] };
const NO_ACCESS = {};

// messages.test.ts and notifications.test.ts cover the two writes that a client can make.
const ALLOWED_CALLERS = {
  users: { get: ['owner'] },
  officeHours: { get: ['owner'] },
  inviteCodes: OWNER_ACCESS,
  notifications: OWNER_ACCESS,
  supervisions: MEMBER_ACCESS,
  chapters: MEMBER_ACCESS,
  drafts: MEMBER_ACCESS,
  notes: MEMBER_ACCESS,
  meetings: MEMBER_ACCESS,
  messages: MEMBER_ACCESS,
  activityEvents: MEMBER_ACCESS,
  logEntries: MEMBER_ACCESS,
  reminders: NO_ACCESS,
  commandResults: NO_ACCESS,
  failedRedemptions: NO_ACCESS,
  storedFiles: NO_ACCESS,
  uploads: NO_ACCESS,
  'uploads/owner/fileChunks': NO_ACCESS,
  downloadTokens: NO_ACCESS,
  processedMessages: NO_ACCESS,
  devPushes: NO_ACCESS,
};

function listOwnerRecords(records, caller) {
  const memberId = MEMBER_IDS.includes(caller) ? caller : 'owner';

  return getDocs(
    query(
      records,
      where('memberIds', 'array-contains', memberId),
      where('userId', '==', 'owner'),
      where('lecturerId', '==', 'owner'),
    ),
  );
}

const OPERATIONS = {
  get: (records) => getDoc(doc(records, RECORD_ID)),
  list: listOwnerRecords,
  listUnfiltered: (records) => getDocs(records),
  create: (records) => setDoc(doc(records, 'newRecord'), RECORD),
  update: (records) => updateDoc(doc(records, RECORD_ID), { status: 'completed' }),
  delete: (records) => deleteDoc(doc(records, RECORD_ID)),
};

async function listAllowedCallers(collectionPath, runOperation) {
  const allowedCallers = [];

  for (const caller of CALLERS) {
    try {
      await runOperation(collection(getClient(caller), collectionPath), caller);
      allowedCallers.push(caller);
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
    }
  }

  return allowedCallers;
}

setUpRulesEnvironment();

describe.each(Object.entries(ALLOWED_CALLERS))('%s', (collectionPath, callersByOperation) => {
  const cases = Object.keys(OPERATIONS).map((name) => [name, callersByOperation[name] ?? []]);

  it.each(cases)('allows %s to exactly %j', async (operationName, expectedCallers) => {
    await seedDocuments({ [`${collectionPath}/${RECORD_ID}`]: RECORD });

    const allowedCallers = await listAllowedCallers(collectionPath, OPERATIONS[operationName]);

    expect(allowedCallers).toEqual(expectedCallers);
  });
});
