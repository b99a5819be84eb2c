export function getDraftStorageKey(supervisionId: string, draftId: string): string {
  return `${supervisionId}/drafts/${draftId}`;
}

export function getAttachmentStorageKey(supervisionId: string, noteId: string): string {
  return `${supervisionId}/notes/${noteId}`;
}
