import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { createFakePushSender, type RecordedPush } from '@/dev/fakePush';
import { createFunctions } from '@/functions/src/create-functions';

async function recordPush(push: RecordedPush): Promise<void> {
  await getFirestore()
    .collection('devPushes')
    .add({ ...push, sentAt: FieldValue.serverTimestamp() });
}

initializeApp();

// runScheduledJobs is omitted: onSchedule never fires without the Pub/Sub emulator.
export const {
  runCommand,
  handleFileRequest,
  processMessage,
  handleNotificationWrite,
  deleteOrphanedChunks,
  deleteSupervisionRecords,
} = createFunctions({ pushSender: createFakePushSender(recordPush), pushSecrets: [] });

/** The benchmark's baseline: one read and one write of the supervision with the given id. */
export const runBareTransaction = onCall<string>(({ data: supervisionId }) =>
  getFirestore().runTransaction(async (transaction) => {
    const { ref } = await transaction.get(getFirestore().doc(`supervisions/${supervisionId}`));
    transaction.update(ref, { lastStudentActivityAt: new Date() });
  }),
);
