import type { StatusStyle } from '@/components/ui/badge';
import type { ChapterStatus } from '@/domain/chapters/chapter';

export const CHAPTER_STATUS_STYLES: Record<ChapterStatus, StatusStyle> = {
  not_started: { variant: 'neutral', icon: 'ellipse-outline' },
  in_progress: { variant: 'info', icon: 'time' },
  needs_revision: { variant: 'warning', icon: 'create' },
  completed: { variant: 'success', icon: 'checkmark-circle' },
};

export const OVERDUE_STYLE: StatusStyle = { variant: 'danger', icon: 'alert-circle' };
