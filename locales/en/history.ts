export const history = {
  title: 'History',
  allActivity: 'All activity',
  systemActor: 'Automatic',
  excerpt: '“{{excerpt}}”',
  due: 'Due {{revisionDeadline, date}}',
  filters: { all: 'All', meeting: 'Meetings', draft: 'Drafts', note: 'Notes', status: 'Status' },
  emptyTitle: 'Nothing here yet',
  emptyMessages: {
    all: 'Everything that happens in this supervision will be recorded here.',
    meeting: 'Meeting requests, answers, minutes and signatures will be recorded here.',
    draft: 'Each uploaded draft will be recorded here.',
    note: 'Notes on drafts and their replies will be recorded here.',
    status: 'Changes to chapters and to the supervision will be recorded here.',
  },
};
