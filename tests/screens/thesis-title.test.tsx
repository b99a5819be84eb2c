import { screen, waitFor } from '@testing-library/react-native';

import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton, setOnline } from '@/tests/support/screen-actions';

async function typeThesisTitle(thesisTitle) {
  const { student, supervisionId } = await createSupervisionFixture();
  const services = await renderApp({ user: student, url: `/supervisions/${supervisionId}/edit` });
  await fillField('Thesis title', thesisTitle);
  return services;
}

it('shows a saved title as typed', async () => {
  await typeThesisTitle('<b>R&D</b> {{name}} $t(common.save) a/b');

  await pressButton('Save');

  expect(await screen.findByText('<b>R&D</b> {{name}} $t(common.save) a/b')).toBeOnTheScreen();
});

it('closes after a save without asking', async () => {
  const { confirmationDialog } = await typeThesisTitle('A new title');

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Thesis title')).not.toBeOnTheScreen());
  expect(confirmationDialog.requestConfirmation).not.toHaveBeenCalled();
});

it('refuses a title of only spaces at the field', async () => {
  await typeThesisTitle('   ');

  await pressButton('Save');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('keeps the typed title when saving offline', async () => {
  await setOnline(await typeThesisTitle('A new title'), false);

  await pressButton('Save');

  await screen.findByText("You're offline. Connect and try again.");
  expect(screen.getByDisplayValue('A new title')).toBeOnTheScreen();
});

it('stays open when the student declines to discard the change', async () => {
  const { confirmationDialog } = await typeThesisTitle('A new title');
  confirmationDialog.requestConfirmation.mockResolvedValue(false);

  await pressButton('Close');

  expect(confirmationDialog.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByDisplayValue('A new title')).toBeOnTheScreen();
});

it("is unavailable for another student's supervision", async () => {
  const { student } = await createSupervisionFixture();
  const { supervisionId } = await createSupervisionFixture();

  await renderApp({ user: student, url: `/supervisions/${supervisionId}/edit` });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
