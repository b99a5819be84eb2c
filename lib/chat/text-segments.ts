interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

const LINK_CANDIDATE = /\bhttps:\/\/[\p{L}\p{N}][^\s<>"“”]*/giu;
const TRAILING_PUNCTUATION = /[.,;:!?'’*…\]]$/;

function countCharacter(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Removes the sentence's punctuation, but not a parenthesis that the link itself opened. */
function trimLink(candidate: string): string {
  const hasUnmatchedParenthesis =
    candidate.endsWith(')') && countCharacter(candidate, ')') > countCharacter(candidate, '(');

  return hasUnmatchedParenthesis || TRAILING_PUNCTUATION.test(candidate)
    ? trimLink(candidate.slice(0, -1))
    : candidate;
}

/** Splits `text` at its https links. The segments' texts, joined, equal `text`. */
export function splitTextSegments(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  for (const match of text.matchAll(LINK_CANDIDATE)) {
    const link = trimLink(match[0]);
    // Android matches a scheme case-sensitively, and keyboards capitalise a message's first letter.
    const url = link.replace(/^https/i, 'https');

    segments.push({ text: text.slice(offset, match.index), url: null }, { text: link, url });
    offset = match.index + link.length;
  }
  segments.push({ text: text.slice(offset), url: null });

  return segments.filter((segment) => segment.text !== '');
}
