import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from '@/functions/src/create-functions';
import { createHttpPushSender } from '@/functions/src/push/http-push-sender';

const gatewayUrl = defineString('PUSH_GATEWAY_URL', {
  description: 'The HTTPS endpoint that receives each push as a JSON POST',
});
const gatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');

initializeApp();

export const {
  runCommand,
  handleFileRequest,
  runScheduledJobs,
  processMessage,
  handleNotificationWrite,
  deleteOrphanedChunks,
  deleteSupervisionRecords,
} = createFunctions({
  pushSender: createHttpPushSender(gatewayUrl, gatewayToken),
  pushSecrets: [gatewayToken],
});
