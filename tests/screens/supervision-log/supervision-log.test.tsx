import { screen, waitFor } from '@testing-library/react-native';

import { createDoneMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { DAY_MS } from '@/domain/time';
import { dumpStorage } from '@/tests/support/device-storage';
import { killApp, renderApp } from '@/tests/support/render-app';
import { failNextRequest } from '@/tests/support/request-faults';
import { fillField, pickDateTime, pressButton, setOnline } from '@/tests/support/screen-actions';

/** Creates a supervision with one signed and one unsigned done meeting. */
async function createLogFixture() {
  const fixture = await createSupervisionFixture();
  const startAt = Date.now() - 7 * DAY_MS;

  const signedMeeting = await createDoneMeeting(fixture, { agenda: 'Related work', startAt });
  await runCommandAs(fixture.lecturer, 'createLogEntry', { meetingId: signedMeeting.id });
  await createDoneMeeting(fixture, { agenda: 'Data augmentation' });

  return fixture;
}

async function openLog(fixture, role, { isOnline } = {}) {
  const url = `/supervisions/${fixture.supervisionId}/log`;
  const services = await renderApp({ user: fixture[role], url, isOnline });

  await screen.findByText('Data augmentation');
  return services;
}

it('does not count an unsigned meeting', async () => {
  await openLog(await createLogFixture(), 'student');

  expect(screen.getByText('1 of 8')).toBeOnTheScreen();
  expect(screen.getByText('Not signed yet')).toBeOnTheScreen();
});

it('offers a student no way to sign', async () => {
  await openLog(await createLogFixture(), 'student');

  expect(screen.queryByRole('button', { name: /^(Sign|Add|Change)/ })).not.toBeOnTheScreen();
});

it('counts a meeting that the lecturer signs in one tap', async () => {
  await openLog(await createLogFixture(), 'lecturer');

  await pressButton('Sign');

  expect(await screen.findByText('2 of 8')).toBeOnTheScreen();
});

it('stops counting a meeting whose signature is withdrawn', async () => {
  await openLog(await createLogFixture(), 'lecturer');
  await pressButton('Related work');

  await pressButton('Withdraw signature');

  expect(await screen.findByText('0 of 8')).toBeOnTheScreen();
});

it('can close an entry while the response to its withdrawal is pending', async () => {
  await openLog(await createLogFixture(), 'lecturer');
  failNextRequest(/deleteLogEntry/, (sendRequest) =>
    sendRequest().then(() => new Promise(() => {})),
  );
  await pressButton('Related work');
  await pressButton('Withdraw signature');
  await waitFor(() => expect(screen.queryByText('Signed in the app')).not.toBeOnTheScreen());

  await pressButton('Close');

  expect(await screen.findByText('0 of 8')).toBeOnTheScreen();
});

it('refuses an offline withdrawal before the confirmation', async () => {
  const services = await openLog(await createLogFixture(), 'lecturer');
  await pressButton('Related work');
  await setOnline(services, false);

  await pressButton('Withdraw signature');

  await screen.findByText("You're offline. Connect and try again.");
  expect(services.confirmationDialog.requestConfirmation).not.toHaveBeenCalled();
});

it("loads no other student's entries for a student's Dashboard", async () => {
  const { lecturer, supervisionId } = await createLogFixture();
  const otherFixture = await createSupervisionFixture({ lecturer });
  const otherMeeting = await createDoneMeeting(otherFixture, { agenda: 'Survey design' });
  await runCommandAs(lecturer, 'createLogEntry', { meetingId: otherMeeting.id });

  await renderApp({ user: lecturer, url: `/supervisions/${supervisionId}` });

  await waitFor(async () => expect(await dumpStorage()).toContain('Related work'));
  expect(await dumpStorage()).not.toContain('Survey design');
});

it('shows the year of a picked date outside the current year', async () => {
  await openLog(await createLogFixture(), 'lecturer');
  await pressButton('Add a consultation');
  await pressButton(/^Date/);

  await pickDateTime(Date.parse('2025-03-03T12:00+07:00'));

  expect(await screen.findByRole('button', { name: 'Date, 3 Mar 2025' })).toBeOnTheScreen();
});

it('adds an unplanned consultation on a past date', async () => {
  await openLog(await createLogFixture(), 'lecturer');
  await pressButton('Add a consultation');
  await pressButton(/^Date/);
  await pickDateTime(Date.parse('2025-03-03T23:30+07:00'));
  await fillField('Topic', 'Choice of model');
  await fillField('Advice (optional)', 'Start small');

  await pressButton('Add and sign');

  expect(await screen.findByRole('button', { name: 'Choice of model' })).toHaveTextContent(
    '1Choice of model3 Mar 2025 · Start small',
  );
});

describe('the required number', () => {
  async function saveRequiredCount(text) {
    await openLog(await createLogFixture(), 'lecturer');
    await pressButton('Change the required number');
    await fillField('Signed meetings required', text);
    await pressButton('Save');
  }

  it('is set by the lecturer', async () => {
    await saveRequiredCount(' 1 ');

    expect(await screen.findByText('The required number has been reached.')).toBeOnTheScreen();
  });

  it('is refused at the field above 50', async () => {
    await saveRequiredCount('51');

    expect(await screen.findByText('Enter a whole number from 1 to 50.')).toBeOnTheScreen();
  });
});

it("exports only signed rows, offline and after the lecturer's account is deleted", async () => {
  const fixture = await createLogFixture();
  await runCommandAs(fixture.lecturer, 'deleteAccount', {});
  await openLog(fixture, 'student');
  await killApp();
  const { pdfExporter } = await openLog(fixture, 'student', { isOnline: false });

  await pressButton('Export PDF');

  const [html, fileName] = pdfExporter.exportPdf.mock.lastCall;
  expect(fileName).toBe('Supervision card - Ayu Lestari.pdf');
  expect(html).toContain('Related work');
  expect(html).not.toContain('Data augmentation');
});
