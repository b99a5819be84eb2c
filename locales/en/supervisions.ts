export const supervisions = {
  thesisTitle: 'Thesis title',
  changeTitle: 'Change title',
  recipient: 'To {{lecturerName}}',
  switch: 'Switch supervision',
  switchTitle: 'Your supervisions',
  linkNew: 'Link a new supervision',
  openActive: 'Open your active supervision',
  complete: 'Complete supervision',
  archive: 'Archive supervision',
  reactivate: 'Reactivate supervision',
  status: { active: 'Active', completed: 'Completed', archived: 'Archived' },
  readOnly: {
    completed: 'This supervision is completed, so it is read-only.',
    archived: 'This supervision is archived, so it is read-only.',
  },
  link: {
    first: {
      title: 'Join your supervisor',
      message: 'Ask your lecturer for an invite code. It works once, within 7 days.',
    },
    second: {
      title: 'Add a second supervisor',
      message:
        'Ask them for an invite code. Each supervisor has their own drafts, meetings and card.',
    },
    titleHint: 'You can change the title later.',
    copyChapters: 'Use the same chapter names',
    chaptersNotCopied: "You've joined. The chapter names haven't been added yet.",
    submit: 'Join supervision',
    offlineBanner: "You're offline. Joining needs a connection.",
    sameLecturer: 'This lecturer already supervises you. Use a code from a different lecturer.',
    limitReached: 'You can have two active supervisions. Archive one to link another.',
  },
  setStatus: {
    completed: {
      title: 'Complete this supervision?',
      message:
        'Upcoming meetings and reminders are cancelled. You and {{name}} can still read everything and export the card, but not change it, so sign the card first. You can reactivate it later.',
      confirm: 'Complete',
      success: 'Supervision completed',
    },
    archived: {
      title: 'Archive this supervision?',
      message:
        'Upcoming meetings and reminders are cancelled. You and {{name}} can still read everything, but not upload, book or chat. Only the supervisor can reactivate it.',
      confirm: 'Archive',
      success: 'Supervision archived',
    },
    active: {
      title: 'Reactivate this supervision?',
      message:
        '{{name}} can upload, book and chat again, and revision deadlines apply again. Cancelled meetings stay cancelled.',
      confirm: 'Reactivate',
      success: 'Supervision reactivated',
    },
  },
  reactivation: {
    alreadyLinked: 'You already have an active supervision with {{name}}. Archive that one first.',
    limitReached: '{{name}} already has two active supervisions. One of them must end first.',
    accountDeleted: "It can't be reactivated, because {{name}} deleted their account.",
  },
};
