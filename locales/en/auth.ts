export const auth = {
  signInTitle: 'Welcome back',
  signInMessage: 'Your thesis, your supervisor and every revision in one place.',
  email: 'E-mail',
  emailPlaceholder: 'name@university.ac.id',
  password: 'Password',
  passwordPlaceholder: 'Your password',
  signIn: 'Sign in',
  offlineBanner: "You're offline. This step needs a connection.",
};
