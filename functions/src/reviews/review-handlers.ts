import { deleteNote } from '@/functions/src/reviews/delete-note';
import { replyToNote } from '@/functions/src/reviews/reply-to-note';
import { submitReview } from '@/functions/src/reviews/submit-review';

export const reviewHandlers = { submitReview, replyToNote, deleteNote };
