import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@/domain/invites/invite-code';

const CODE_PATTERN = new RegExp(
  `\\b(?:[${INVITE_CODE_ALPHABET}]-?){${INVITE_CODE_LENGTH}}\\b`,
  'gi',
);

/** A digit or upper case distinguishes a code from a six-letter word of the message. */
function extractInviteCode(message: string): string | null {
  const candidates = message.match(CODE_PATTERN) ?? [];
  const code = candidates.findLast((word) => /\d/.test(word) || word === word.toUpperCase());

  return code ? normalizeInviteCode(code) : null;
}

/**
 * Returns the code after the input changes from `previousCode` to `inputText`. A pasted code
 * replaces `previousCode`. Returns null for a pasted message that contains no code.
 */
export function parseCodeInput(previousCode: string, inputText: string): string | null {
  const insertedText = inputText.startsWith(previousCode)
    ? inputText.slice(previousCode.length)
    : inputText;
  const insertedCode = normalizeInviteCode(insertedText);

  if (insertedCode.length < INVITE_CODE_LENGTH) {
    return normalizeInviteCode(inputText).slice(0, INVITE_CODE_LENGTH);
  }

  return insertedCode.length === INVITE_CODE_LENGTH
    ? insertedCode
    : extractInviteCode(insertedText);
}
