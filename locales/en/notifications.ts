export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  draftShared: 'Shared a draft',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Reminders and news about meetings, drafts and messages will appear here.',
};
