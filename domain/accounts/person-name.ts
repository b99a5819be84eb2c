import { removeDegrees, removeGenderPrefix, removeTitles } from '@/domain/accounts/name-affixes';

// A word keeps its final dot, which marks an abbreviation, and its comma, which precedes degrees.
const WORD_PATTERN = /\p{L}[\p{L}\p{M}'’-]*\.?,?|,/gu;

// A word with a final dot, an initial, or a short form of Muhammad that is typed without its dot.
const ABBREVIATION_PATTERN = /\.$|^(?:[a-z]|muh|moh|moch|mhd)$/i;

function getNameWords(fullName: string): string[] {
  const normalizedName = fullName.normalize().match(WORD_PATTERN)?.join(' ') ?? '';
  const nameWithoutAffixes = removeGenderPrefix(removeDegrees(removeTitles(normalizedName)));

  return nameWithoutAffixes.split(' ').filter(Boolean);
}

function getFirstCodePoint(text: string = ''): string {
  return Array.from(text)[0] ?? '';
}

/** Returns the first letters of the first and the last name, without titles and degrees. */
export function getInitials(fullName: string): string {
  const [firstWord = fullName.trim(), ...remainingWords] = getNameWords(fullName);
  return `${getFirstCodePoint(firstWord)}${getFirstCodePoint(remainingWords.at(-1))}`.toUpperCase();
}

/** Returns the first name that is written in full. */
export function getGivenName(fullName: string): string {
  const words = getNameWords(fullName);
  return words.find((word) => !ABBREVIATION_PATTERN.test(word)) ?? words.at(-1) ?? fullName.trim();
}
