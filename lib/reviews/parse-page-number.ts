import { pageNumberSchema } from '@/domain/reviews/review-commands';

const PAGE_PATTERN = /^(?:(?:page|pg|p|halaman|hlm|hal|h)\.?\s*)?(\d+)\.?$/i;

/** Reads `24`, `024`, `p. 24` or `hlm. 24`. Returns null unless `text` names exactly one page. */
export function parsePageNumber(text: string): number | null {
  const digits = PAGE_PATTERN.exec(text.normalize('NFKC').trim())?.[1];
  return pageNumberSchema.safeParse(Number(digits)).data ?? null;
}
