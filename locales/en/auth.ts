export const auth = {
  signInTitle: 'Welcome back',
  signInMessage: 'Your thesis, your supervisor and every revision in one place.',
  email: 'E-mail',
  emailPlaceholder: 'name@university.ac.id',
  password: 'Password',
  passwordPlaceholder: 'Your password',
  signIn: 'Sign in',
  signInPrompt: 'Already registered?',
  offlineBanner: "You're offline. This step needs a connection.",

  registerPrompt: 'New here?',
  registerTitle: 'Create an account',
  registerMessage: 'For students writing a thesis and the lecturers who supervise them.',
  role: 'I am a',
  roleHint: "This can't be changed later.",
  roleMissing: 'Choose Student or Lecturer above.',
  roles: { student: 'Student', lecturer: 'Lecturer' },
  fullName: 'Full name',
  printedOnCardHint: 'As it should appear on the supervision card.',
  idNumber: 'ID number',
  idNumbers: { student: 'Student number', lecturer: 'Staff number' },
  passwordMinimum: 'Use at least {{limit}} characters.',
  createAccount: 'Create account',

  finishTitle: 'Finish registration',
  finishMessage: 'Your account is ready. Add these details to start.',
  continue: 'Continue',
  openingAccount: 'Opening your account…',
  profileOfflineTitle: 'Waiting for a connection',
  profileOfflineMessage:
    "Your account isn't saved on this phone yet. It opens as soon as you're online.",
  accountNoLongerExists: 'This account has been deleted. Sign out to create a new one.',

  forgotPassword: 'Forgot password?',
  resetTitle: 'Reset your password',
  resetMessage: "We'll e-mail you a link to choose a new one.",
  sendResetLink: 'Send link',
  resetSentTitle: 'Check your e-mail',
  resetSentMessage:
    'If {{email}} has an account, a link to choose a new password is on its way. Look in Spam too.',
  backToSignIn: 'Back to sign in',
  resendPrompt: 'Nothing arrived?',
  resend: 'Try again',

  signedInAs: 'Signed in as {{email}}.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    "Downloaded files will be removed from this phone. You'll need a connection to sign in again.",
  signOutUnsentMessage:
    "This phone has messages, reviews or uploads that you haven't sent. Signing out deletes them.",
  discardAndSignOut: 'Delete and sign out',
};
