export const settings = {
  groups: {
    profile: 'Profile',
    supervision: 'Supervision',
    preferences: 'Preferences',
    account: 'Account',
  },
  changeName: 'Change name',
  changeIdNumber: 'Change ID number',
  invitesHint: 'Codes for new students',
  officeHoursHint: 'Weekly times that students can book',
  addSecondSupervisor: 'Add second supervisor',
  linkHint: "Join with a lecturer's invite code",
  switchHint: 'Switch between your two supervisors',
  language: 'Language',
  languageName: 'English',
  languageMessage: 'Used in the app and in your notifications.',
  theme: 'Theme',
  themeMessage: "System follows your phone's light or dark mode.",
  themeModes: { system: 'System', light: 'Light', dark: 'Dark' },
  reminder: {
    title: 'Meeting reminder',
    message: 'When to remind you of an approved meeting.',
    minutesBefore: '{{minuteCount}} minutes before',
    hoursBefore_one: '{{count}} hour before',
    hoursBefore_other: '{{count}} hours before',
    dayBefore: '1 day before',
  },
  pushDenied: {
    title: 'Notifications are off',
    message: 'Reminders and updates show only inside Paraf until you allow them.',
    openSettings: 'Open phone settings',
  },
  deletion: {
    title: 'Delete account',
    removedTitle: 'Permanently deleted',
    removed: {
      student: "Your account, profile, notifications and anything unsent. This can't be undone.",
      lecturer:
        "Your account, profile, invite codes, office hours, notifications and anything unsent. This can't be undone.",
    },
    retainedTitle: { student: 'Your supervisor keeps', lecturer: 'Your students keep' },
    retained:
      'A read-only archive with your name and ID number: drafts, notes, chat and the supervision card. Upcoming meetings are cancelled. The archive is deleted once they delete their account too.',
    passwordHint: 'To confirm, enter the password for {{email}}.',
    wrongPassword: 'Wrong password.',
    submit: 'Delete my account',
    pending: 'Deleting your account…',
    completed: 'Your account has been deleted.',
    unconfirmed:
      "Your profile is deleted, but the server didn't confirm the rest. If you can still sign in, delete the account again.",
  },
  appVersion: 'Paraf version {{version}}',
};
