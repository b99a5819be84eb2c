import type { Chapter } from '@/domain/chapters/chapter';

export interface OpenRevision extends Chapter {
  revisionDeadline: number;
}

function isOpenRevision(chapter: Chapter): chapter is OpenRevision {
  return chapter.revisionDeadline !== null;
}

/** Returns the chapters that need revision, earliest deadline first. */
export function listOpenRevisions(chapters: Chapter[]): OpenRevision[] {
  return chapters.filter(isOpenRevision).sort((a, b) => a.revisionDeadline - b.revisionDeadline);
}
