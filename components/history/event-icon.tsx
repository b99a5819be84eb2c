import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/tile';
import type { StatusVariant } from '@/constants/theme';
import type { EventContent, RefType } from '@/domain/history/event-content';
import type { EventKey } from '@/locales/keys';

interface IconStyle {
  icon: IconName;
  variant?: StatusVariant;
}

const DEFAULT_STYLES: Record<RefType, IconStyle> = {
  supervision: { icon: 'school' },
  chapter: { icon: 'book' },
  draft: { icon: 'chatbox-ellipses' },
  meeting: { icon: 'calendar' },
  thread: { icon: 'chatbubble' },
  log: { icon: 'ribbon' },
};

const COMPLETED_STYLE: IconStyle = { icon: 'checkmark-circle', variant: 'success' };
const REVISION_STYLE: IconStyle = { icon: 'create', variant: 'warning' };
const DEADLINE_STYLE: IconStyle = { icon: 'alarm', variant: 'warning' };
const CANCELLED_STYLE: IconStyle = { icon: 'ban', variant: 'neutral' };
const DELETED_STYLE: IconStyle = { icon: 'trash', variant: 'neutral' };
const ARCHIVED_STYLE: IconStyle = { icon: 'archive', variant: 'neutral' };

const EVENT_STYLES: Partial<Record<EventKey, IconStyle>> = {
  chapterAdded: DEFAULT_STYLES.chapter,
  chaptersAdded: DEFAULT_STYLES.chapter,
  chapterCompleted: COMPLETED_STYLE,
  chapterDeleted: DELETED_STYLE,
  chapterNeedsRevision: REVISION_STYLE,
  revisionRequested: REVISION_STYLE,
  revisionDeadlineChanged: DEADLINE_STYLE,
  deadlineApproaching: DEADLINE_STYLE,
  deadlinePassed: { icon: 'alert-circle', variant: 'danger' },
  draftUploaded: { icon: 'cloud-upload', variant: 'info' },
  draftDeleted: DELETED_STYLE,
  notesResolved: COMPLETED_STYLE,
  noteDeleted: DELETED_STYLE,
  replyDeleted: DELETED_STYLE,
  meetingRequested: { icon: 'calendar', variant: 'warning' },
  meetingDeclined: { icon: 'close-circle', variant: 'danger' },
  meetingCancelled: CANCELLED_STYLE,
  meetingCancelledWithSupervision: CANCELLED_STYLE,
  meetingDone: COMPLETED_STYLE,
  meetingReminder: { icon: 'alarm', variant: 'info' },
  supervisionCompleted: COMPLETED_STYLE,
  supervisionArchived: ARCHIVED_STYLE,
  memberAccountDeleted: ARCHIVED_STYLE,
};

export function EventIcon({ content }: { content: EventContent }): ReactNode {
  const iconStyle = EVENT_STYLES[content.translationKey] ?? DEFAULT_STYLES[content.refType];
  return <IconTile {...iconStyle} isRound />;
}
