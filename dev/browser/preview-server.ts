import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { PREVIEW_PORT } from '@/dev/browser/browser-options';
import { LOOPBACK_HOST } from '@/dev/emulator-config';

/** Serves the output of `npm run build:preview`. */
export function startPreviewServer(): Server {
  return createServer(sirv('dev/dist', { single: true, etag: true })).listen(
    PREVIEW_PORT,
    LOOPBACK_HOST,
  );
}
