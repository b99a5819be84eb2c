import type { Request } from 'firebase-functions/https';
import { z } from 'zod';

import { CommandError } from '@/domain/commands/command-error';
import { findFileTypeByMimeType } from '@/domain/files/file-type';
import { MAX_FILE_SIZE_BYTES } from '@/domain/files/validate-file';
import { recordIdSchema } from '@/domain/schemas';
import type { FileProperties } from '@/functions/src/files/stored-files';

export interface ParsedKey {
  key: string;
  supervisionId: string;
  collectionName: 'drafts' | 'notes';
  recordId: string;
}

const keySegmentsSchema = z.tuple([recordIdSchema, z.enum(['drafts', 'notes']), recordIdSchema]);

export function parseKey(key: string): ParsedKey {
  const segments = keySegmentsSchema.safeParse(key.split('/')).data;
  if (!segments) {
    throw new CommandError(
      'invalid_input',
      `key=${key}, expected {supervisionId}/{drafts|notes}/{id}`,
    );
  }

  const [supervisionId, collectionName, recordId] = segments;
  return { key, supervisionId, collectionName, recordId };
}

export function parseIntegerParameter(request: Request, name: string): number {
  const value = request.query[name];
  if (typeof value !== 'string' || !/^\d+$/.test(value)) {
    throw new CommandError(
      'invalid_input',
      `${name}=${JSON.stringify(value)}, expected a non-negative integer`,
    );
  }

  return Number(value);
}

export function parseFileProperties(request: Request): FileProperties {
  const contentType = request.get('Content-Type') ?? '';
  const fileType = findFileTypeByMimeType(contentType);
  if (!fileType) {
    throw new CommandError(
      'invalid_input',
      `Content-Type=${contentType}, expected PDF, DOC, DOCX, ODT or RTF`,
    );
  }

  const sizeBytes = parseIntegerParameter(request, 'sizeBytes');
  if (sizeBytes === 0 || sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new CommandError(
      'invalid_input',
      `sizeBytes=${sizeBytes}, expected 1 to ${MAX_FILE_SIZE_BYTES}`,
    );
  }

  return { mimeType: fileType.mimeType, sizeBytes };
}
