export const tabs = {
  home: 'Home',
  chapters: 'Chapters',
  students: 'Students',
  reviews: 'Reviews',
  meetings: 'Meetings',
  chat: 'Chat',
  chats: 'Chats',
  settings: 'Settings',
};
