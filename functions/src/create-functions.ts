import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Message } from '@/domain/messages/message';
import type { PushSender } from '@/domain/notifications/push';
import { FUNCTIONS_REGION } from '@/domain/region';
import { decodeRecord } from '@/domain/time-fields';
import { handleCommandRequest } from '@/functions/src/commands/handle-command-request';
import { deleteOrphanedChunks } from '@/functions/src/files/delete-orphaned-chunks';
import { handleFileRequest } from '@/functions/src/files/handle-file-request';
import { runScheduledJobs } from '@/functions/src/jobs/run-scheduled-jobs';
import { processMessage } from '@/functions/src/messages/process-message';
import { handleNotificationWrite } from '@/functions/src/push/handle-notification-write';
import { deleteSupervisionRecords } from '@/functions/src/supervisions/delete-supervision-records';

interface FunctionServices {
  pushSender: PushSender;
  /** The secrets that `pushSender` reads. Only the functions that send pushes receive them. */
  pushSecrets: NonNullable<GlobalOptions['secrets']>;
}

type FunctionName =
  | 'runCommand'
  | 'handleFileRequest'
  | 'runScheduledJobs'
  | 'processMessage'
  | 'handleNotificationWrite'
  | 'deleteOrphanedChunks'
  | 'deleteSupervisionRecords';

function decodeSnapshot<Data>(snapshot: DocumentSnapshot | undefined): Data | null {
  const fields = snapshot?.data();
  return snapshot && fields ? decodeRecord<Data>(snapshot.id, fields) : null;
}

export function createFunctions({
  pushSender,
  pushSecrets,
}: FunctionServices): Record<FunctionName, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB' });

  return {
    runCommand: onCall(handleCommandRequest),

    // A download buffers its file twice, and a slow connection needs minutes for 25 MB.
    handleFileRequest: onRequest(
      { cors: true, memory: '1GiB', concurrency: 10, timeoutSeconds: 1800 },
      handleFileRequest,
    ),

    runScheduledJobs: onSchedule('every 1 minutes', () => runScheduledJobs(Date.now())),

    processMessage: onDocumentCreated(
      { document: 'messages/{messageId}', secrets: pushSecrets, retry: true },
      async ({ data }) => {
        const message = decodeSnapshot<Message>(data);
        if (message) {
          await processMessage(pushSender, message);
        }
      },
    ),

    handleNotificationWrite: onDocumentWritten(
      { document: 'notifications/{notificationId}', secrets: pushSecrets },
      ({ data }) =>
        handleNotificationWrite(
          pushSender,
          decodeSnapshot(data?.before),
          decodeSnapshot(data?.after),
        ),
    ),

    deleteOrphanedChunks: onDocumentWritten(
      { document: 'storedFiles/{fileId}', retry: true },
      ({ data }) => deleteOrphanedChunks(decodeSnapshot(data?.before), decodeSnapshot(data?.after)),
    ),

    deleteSupervisionRecords: onDocumentDeleted(
      { document: 'supervisions/{supervisionId}', retry: true, timeoutSeconds: 540 },
      ({ params }) => deleteSupervisionRecords(params.supervisionId),
    ),
  };
}
