export const TEST_PASSWORD = 'paraf-demo';

/** Accounts that the seed creates and the sign-in screen of the dev entry point offers. */
export const TEST_LOGINS = {
  lecturer: { email: 'sri@kampus.example', label: 'Lecturer' },
  student: { email: 'ayu@kampus.example', label: 'Student' },
  unlinkedStudent: { email: 'rizky@kampus.example', label: 'New student' },
};
