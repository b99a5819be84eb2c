import { onCall, type HttpsFunction } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/region';
import { handleCommandRequest } from '@/functions/src/commands/handle-command-request';

interface CloudFunctions {
  runCommand: HttpsFunction;
}

export function createFunctions(): CloudFunctions {
  return {
    runCommand: onCall({ region: FUNCTIONS_REGION }, handleCommandRequest),
  };
}
