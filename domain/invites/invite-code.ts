import { DAY_MS } from '@/domain/time';

export const INVITE_CODE_LENGTH = 6;
export const INVITE_CODE_TTL_MS = 7 * DAY_MS;

/** Omits 0, O, 1 and I, which are easy to confuse. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export interface InviteCode {
  /** Equal to `code`. */
  id: string;
  code: string;
  lecturerId: string;
  label: string | null;
  expiresAt: number;
  usedBy: string | null;
}

export function normalizeInviteCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function isInvitePending(invite: InviteCode, now: number): boolean {
  return invite.usedBy === null && now < invite.expiresAt;
}
