import { createDraft } from '@/functions/src/drafts/create-draft';
import { deleteDraft } from '@/functions/src/drafts/delete-draft';

export const draftHandlers = { createDraft, deleteDraft };
