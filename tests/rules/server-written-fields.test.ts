import { assertFails } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { getClient, seedDocuments, setUpRulesEnvironment } from '@/tests/rules/rules-environment';

const memberIds = ['student', 'lecturer'];

setUpRulesEnvironment();

it.each(['student', 'lecturer'])('denies a new user who writes role=%s', async (role) => {
  await assertFails(setDoc(doc(getClient('newUser'), 'users/newUser'), { role }));
});

it('denies a student who changes their role', async () => {
  await seedDocuments({ 'users/student': { role: 'student' } });

  await assertFails(updateDoc(doc(getClient('student'), 'users/student'), { role: 'lecturer' }));
});

it.each(memberIds)("denies a %s who sets a chapter's status", async (caller) => {
  await seedDocuments({ 'chapters/first': { memberIds, status: 'in_progress' } });

  await assertFails(updateDoc(doc(getClient(caller), 'chapters/first'), { status: 'completed' }));
});

it.each(memberIds)('denies a %s who creates a log entry', async (caller) => {
  await seedDocuments({
    'supervisions/first': { memberIds, lecturerId: 'lecturer', status: 'active' },
  });
  const logEntry = {
    supervisionId: 'first',
    memberIds,
    meetingId: null,
    heldAt: new Date(),
    topic: 'Bab 1',
    advice: null,
    signedAt: serverTimestamp(),
  };

  await assertFails(setDoc(doc(getClient(caller), 'logEntries/first'), logEntry));
});

it("denies an outsider who joins a supervision's memberIds", async () => {
  await seedDocuments({ 'supervisions/first': { memberIds } });
  const supervision = doc(getClient('outsider'), 'supervisions/first');

  await assertFails(updateDoc(supervision, { memberIds: ['student', 'outsider'] }));
});
