import { createChapters } from '@/functions/src/chapters/create-chapters';
import { deleteChapter } from '@/functions/src/chapters/delete-chapter';
import { renameChapter } from '@/functions/src/chapters/rename-chapter';
import { reorderChapters } from '@/functions/src/chapters/reorder-chapters';

export const chapterHandlers = { createChapters, renameChapter, reorderChapters, deleteChapter };
