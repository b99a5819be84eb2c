import type { HttpsFunction, Request } from 'firebase-functions/https';

import { CommandError, type CommandErrorReason } from '@/domain/commands/command-error';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { runRecordTransaction } from '@/functions/src/database/record-transaction';
import { authenticateRequest } from '@/functions/src/files/authenticate-request';
import { createDownloadToken, readDownload } from '@/functions/src/files/downloads';
import {
  parseFileProperties,
  parseIntegerParameter,
  parseKey,
} from '@/functions/src/files/parse-file-request';
import { openUpload, removeUpload, storeChunk } from '@/functions/src/files/uploads';

type Response = Parameters<HttpsFunction>[1];

const DOWNLOAD_PATH_PATTERN = /^\/downloads\/([\da-f]{64})$/;
const DOWNLOAD_TOKEN_PATH_PATTERN = /^\/(.+)\/downloads$/;

const ERROR_STATUSES: Partial<Record<CommandErrorReason, number>> = {
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  supervision_inactive: 409,
  limit_exceeded: 413,
};

async function routeRequest(context: CommandContext, request: Request): Promise<object | void> {
  const { method, path } = request;

  const downloadKey = DOWNLOAD_TOKEN_PATH_PATTERN.exec(path)?.[1];
  if (method === 'POST' && downloadKey) {
    return createDownloadToken(context, parseKey(downloadKey));
  }

  const parsedKey = parseKey(path.slice(1));
  switch (method) {
    case 'POST':
      return openUpload(context, { ...parsedKey, ...parseFileProperties(request) });
    case 'PUT':
      return storeChunk(
        context,
        { ...parsedKey, ...parseFileProperties(request) },
        parseIntegerParameter(request, 'chunkIndex'),
        request.rawBody,
      );
    case 'DELETE':
      return removeUpload(context, parsedKey);
    default:
      throw new CommandError('invalid_input', `method=${method}, expected POST, PUT or DELETE`);
  }
}

async function handleAuthenticatedRequest(request: Request, response: Response): Promise<void> {
  const caller = await authenticateRequest(request);
  if (!caller) {
    response.status(401).json({ reason: 'forbidden', message: 'request has no valid ID token' });
    return;
  }

  const result = await runRecordTransaction((transaction) =>
    routeRequest({ transaction, caller, actorId: caller.uid, now: Date.now() }, request),
  );
  response.json(result ?? {});
}

async function sendDownload(downloadToken: string, response: Response): Promise<void> {
  const { mimeType, bytes } = await readDownload(downloadToken, Date.now());

  response.set({
    'Content-Type': mimeType,
    'Content-Length': String(bytes.length),
    'Content-Disposition': 'attachment',
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': 'private, no-store',
  });
  // Cloud Functions limits a buffered response to 32 MB, but a streamed one to 10 MB.
  response.end(bytes);
}

/**
 * - `POST /{key}?sizeBytes=N` starts or resumes an upload and lists its stored chunks.
 * - `PUT /{key}?sizeBytes=N&chunkIndex=I` stores a chunk.
 * - `DELETE /{key}` removes an upload.
 * - `POST /{key}/downloads` creates a `downloadToken`.
 * - `GET /downloads/{downloadToken}` returns the file; only this route needs no ID token.
 */
export async function handleFileRequest(request: Request, response: Response): Promise<void> {
  const downloadToken = DOWNLOAD_PATH_PATTERN.exec(request.path)?.[1];

  try {
    if (request.method === 'GET' && downloadToken) {
      await sendDownload(downloadToken, response);
    } else {
      await handleAuthenticatedRequest(request, response);
    }
  } catch (error) {
    if (!(error instanceof CommandError)) {
      throw error;
    }

    const { reason, message } = error;
    response.status(ERROR_STATUSES[reason] ?? 400).json({ reason, message });
  }
}
