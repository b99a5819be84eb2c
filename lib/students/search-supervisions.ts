import type { Supervision } from '@/domain/supervisions/supervision';

/** Returns the words of `text` in lower case, without accents and punctuation. */
function tokenizeText(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(/\p{M}/gu, '');
  return unaccentedText.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Matches `term` inside one word, or across words from the start of one (`nur halimah`). */
function createTermPattern(term: string): RegExp {
  return new RegExp(`${term}|(^| )${Array.from(term).join(' ?')}`);
}

/** Keeps the supervisions whose student name, ID number and title contain every word of `text`. */
export function searchSupervisions<Item extends Supervision>(
  supervisions: Item[],
  text: string,
): Item[] {
  const patterns = tokenizeText(text).map(createTermPattern);
  if (patterns.length === 0) {
    return supervisions;
  }

  return supervisions.filter(({ studentName, studentIdNumber, thesisTitle }) => {
    const content = tokenizeText(`${studentName} ${studentIdNumber} ${thesisTitle}`).join(' ');
    return patterns.every((pattern) => pattern.test(content));
  });
}
