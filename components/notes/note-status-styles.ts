import type { StatusStyle } from '@/components/ui/badge';
import type { NoteStatus } from '@/lib/notes/note-status';

export const NOTE_STATUS_STYLES: Record<NoteStatus, StatusStyle> = {
  comment: { variant: 'neutral', icon: 'chatbox-outline' },
  open: { variant: 'warning', icon: 'ellipse-outline' },
  pendingReview: { variant: 'info', icon: 'time' },
  resolved: { variant: 'success', icon: 'checkmark-circle' },
};
