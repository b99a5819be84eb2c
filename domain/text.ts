/** Firestore's Node client hangs on a write that contains half of a surrogate pair. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\ud800-\udfff]/gu, '\ufffd');
}

/** True for text with only whitespace and zero-width characters. */
export function isBlankText(text: string): boolean {
  return /^[\s\u200b-\u200f\u2060]*$/.test(text);
}

/** Returns at most `maxLength` UTF-16 units, the ellipsis included, and splits no surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }

  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}
