import { screen } from '@testing-library/react-native';

import { createLecturer, createStudent } from '@/dev/backend/supervision-fixture';
import { killApp, renderApp } from '@/tests/support/render-app';
import { fillField, pressButton } from '@/tests/support/screen-actions';

const thesisTitle = 'Detecting rice leaf disease from phone photos';

async function generateInviteCode(lecturer) {
  await renderApp({ user: lecturer });
  await pressButton('Invite a student');
  await pressButton('Generate code');
  const code = (await screen.findByText(/^[A-Z2-9]{6}$/)).props.children;

  await killApp();
  return code;
}

async function linkSupervision() {
  const [lecturer, student] = await Promise.all([createLecturer(), createStudent()]);
  const code = await generateInviteCode(lecturer);

  await renderApp({ user: student });
  await fillField('Invite code', code);
  await fillField('Thesis title', thesisTitle);
  await pressButton('Join supervision');
  await screen.findByText('Your thesis');
  return { lecturer };
}

it('shows the student the supervision at 0% with the empty-chapter prompt', async () => {
  await linkSupervision();

  expect(await screen.findByText('Add your first chapter')).toBeOnTheScreen();
  expect(screen.getByText('0%')).toBeOnTheScreen();
  expect(screen.getByText(thesisTitle)).toBeOnTheScreen();
  expect(screen.getByText('Dr. Sri Wahyuni, M.Kom.')).toBeOnTheScreen();
});

it('shows the lecturer the new student at 0%', async () => {
  const { lecturer } = await linkSupervision();
  await killApp();

  await renderApp({ user: lecturer });

  const card = await screen.findByRole('button', { name: 'Ayu Lestari' });
  expect(card).toContainElement(screen.getByText(thesisTitle));
  expect(card).toContainElement(screen.getByText('0%'));
});
