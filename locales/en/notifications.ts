export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  allRead: 'Nothing unread',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Reminders and news about meetings, drafts and messages will appear here.',
};
