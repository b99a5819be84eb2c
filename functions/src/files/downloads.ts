import { randomBytes } from 'node:crypto';

import type { CollectionReference } from 'firebase-admin/firestore';

import { CommandError } from '@/domain/commands/command-error';
import { MINUTE_MS } from '@/domain/time';
import { loadMemberRecord } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { getTypedCollection } from '@/functions/src/database/collections';
import { readFileBytes } from '@/functions/src/files/file-chunks';
import type { ParsedKey } from '@/functions/src/files/parse-file-request';
import { getCompleteFile, getFileCollection } from '@/functions/src/files/stored-files';

const DOWNLOAD_TOKEN_TTL_MS = 10 * MINUTE_MS;
const DOWNLOAD_TOKEN_SIZE_BYTES = 32;

interface DownloadToken {
  id: string;
  fileId: string;
  uploadId: string;
  expiresAt: number;
}

function getTokenCollection(): CollectionReference<DownloadToken> {
  return getTypedCollection('downloadTokens');
}

export async function createDownloadToken(
  context: CommandContext,
  { key, supervisionId }: ParsedKey,
): Promise<{ downloadToken: string }> {
  await loadMemberRecord(context, 'supervisions', supervisionId);

  const file = await getCompleteFile(context.transaction, key);
  if (!file) {
    throw new CommandError('not_found', `key=${key} has no complete file`);
  }

  const downloadToken = randomBytes(DOWNLOAD_TOKEN_SIZE_BYTES).toString('hex');
  context.transaction.setRecord(getTokenCollection(), {
    id: downloadToken,
    fileId: file.id,
    uploadId: file.uploadId,
    expiresAt: context.now + DOWNLOAD_TOKEN_TTL_MS,
  });

  return { downloadToken };
}

export async function readDownload(
  downloadToken: string,
  now: number,
): Promise<{ mimeType: string; bytes: Buffer }> {
  const token = (await getTokenCollection().doc(downloadToken).get()).data();
  if (!token || token.expiresAt <= now) {
    throw new CommandError('not_found', 'downloadToken is unknown or expired');
  }

  // Chunks are deleted after their metadata, so this read order never returns a truncated file.
  const bytes = await readFileBytes(token.uploadId);
  const file = (await getFileCollection().doc(token.fileId).get()).data();
  if (file?.uploadId !== token.uploadId) {
    throw new CommandError('not_found', `uploadId=${token.uploadId} has been deleted`);
  }

  return { mimeType: file.mimeType, bytes };
}
