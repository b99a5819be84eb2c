import { screen } from '@testing-library/react-native';

import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { pickFieldTime, submitSheet } from '@/tests/support/meeting-actions';
import { getJakartaTimestamp, saveOfficeHours } from '@/tests/support/meeting-data';
import { getRecord } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { pauseRequests } from '@/tests/support/request-faults';
import { fillField, pressButton, pressControl, setOnline } from '@/tests/support/screen-actions';

async function openOfficeHours(windows, timeZone) {
  const lecturer = await createLecturer();
  await saveOfficeHours(lecturer, windows, timeZone);
  const services = await renderApp({ user: lecturer, url: '/office-hours' });
  return { lecturer, services };
}

it('adds a first window that ends at midnight', async () => {
  await renderApp({ user: await createLecturer(), url: '/meetings' });
  await pressButton('Office hours');

  await pressButton('Add hours');
  await pressControl('radio', 'Friday');
  await pickFieldTime('From', getJakartaTimestamp(0, '21:00'));
  await pickFieldTime('Until', getJakartaTimestamp(0, '00:00'));
  await fillField('Location', 'Room B-204');
  await submitSheet('Save');

  expect(await screen.findByText('Friday · 21:00–00:00')).toBeOnTheScreen();
});

it('edits one window and keeps the other windows and their time zone', async () => {
  const { lecturer } = await openOfficeHours([{ weekday: 1 }, { weekday: 3 }], 'Asia/Makassar');

  await pressButton(/^Wednesday/);
  await pickFieldTime('From', getJakartaTimestamp(0, '08:00'));
  await submitSheet('Save');

  expect(await getRecord('officeHours', lecturer.uid)).toMatchObject({
    timeZone: 'Asia/Makassar',
    windows: [
      { weekday: 1, startMinute: 540 },
      { weekday: 3, startMinute: 480 },
    ],
  });
});

it('refuses a window that overlaps another', async () => {
  await openOfficeHours([{ weekday: 1 }]);

  await pressButton('Add hours');
  await pressControl('radio', 'Monday');
  await pressButton('Save');

  expect(await screen.findByText('These hours overlap others on the same day.')).toBeOnTheScreen();
});

it('keeps a window that another phone adds during a save', async () => {
  const { lecturer } = await openOfficeHours([{ weekday: 1 }]);
  await pressButton('Add hours');
  await pressControl('radio', 'Friday');
  const resumeRequests = pauseRequests();
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Save', busy: true });

  await saveOfficeHours(lecturer, [{ weekday: 1 }, { weekday: 3 }]);
  resumeRequests();
  await screen.findByText(/^This changed while you were looking at it/);
  await submitSheet('Save');

  const { windows } = await getRecord('officeHours', lecturer.uid);
  expect(windows.map(({ weekday }) => weekday)).toEqual([1, 3, 5]);
});

it('deletes a window', async () => {
  await openOfficeHours([{ weekday: 1 }]);

  await pressButton(/^Monday/);
  await submitSheet('Delete these hours');

  expect(await screen.findByText('No office hours yet')).toBeOnTheScreen();
});

it('refuses an offline deletion before the confirmation', async () => {
  const { services } = await openOfficeHours([{ weekday: 1 }]);
  await pressButton(/^Monday/);
  await setOnline(services, false);

  await pressButton('Delete these hours');

  await screen.findByText("You're offline. Connect and try again.");
  expect(services.confirmationDialog.requestConfirmation).not.toHaveBeenCalled();
});

it('is unavailable to a student', async () => {
  const { student } = await createSupervisionFixture();

  await renderApp({ user: student, url: '/office-hours' });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
