import { screen } from '@testing-library/react-native';

import { submitRegistration } from '@/tests/support/account-actions';
import { renderApp } from '@/tests/support/render-app';

it('lands on Link supervision after a student registers on a fresh install', async () => {
  await renderApp();

  await submitRegistration({ role: 'Student' });

  expect(await screen.findByRole('button', { name: 'Join supervision' })).toBeOnTheScreen();
});
