import { assertFails } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { getClient, seedDocuments, setUpRulesEnvironment } from '@/tests/rules/rules-environment';

setUpRulesEnvironment();

describe.each([
  'supervisions',
  'chapters',
  'drafts',
  'notes',
  'meetings',
  'messages',
  'activityEvents',
  'logEntries',
])('%s of a student with two supervisors', (collectionName) => {
  async function listIds(caller, filter) {
    const snapshot = await getDocs(query(collection(getClient(caller), collectionName), filter));
    return snapshot.docs.map((document) => document.id);
  }

  beforeEach(() =>
    seedDocuments({
      [`${collectionName}/first`]: { supervisionId: 'first', memberIds: ['student', 'lecturer1'] },
      [`${collectionName}/second`]: {
        supervisionId: 'second',
        memberIds: ['student', 'lecturer2'],
      },
    }),
  );

  it.each([
    ['student', ['first', 'second']],
    ['lecturer2', ['second']],
  ])('lists for %s only %j', async (caller, expectedIds) => {
    expect(await listIds(caller, where('memberIds', 'array-contains', caller))).toEqual(
      expectedIds,
    );
  });

  it("denies a supervisor the other's record", async () => {
    await assertFails(getDoc(doc(getClient('lecturer2'), collectionName, 'first')));
  });

  it("denies a supervisor a query by the student's uid", async () => {
    await assertFails(listIds('lecturer2', where('memberIds', 'array-contains', 'student')));
  });

  it("denies a supervisor a query by the other's supervisionId", async () => {
    await assertFails(listIds('lecturer2', where('supervisionId', '==', 'first')));
  });
});
