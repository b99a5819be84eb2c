import { screen } from '@testing-library/react-native';

import {
  createApprovedMeeting,
  createRequestedMeeting,
  declineMeeting,
} from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { formatDate } from '@/locales/format-date';
import { pickFieldTime, submitSheet } from '@/tests/support/meeting-actions';
import { getJakartaTimestamp, saveOfficeHours } from '@/tests/support/meeting-data';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton, pressControl, setOnline } from '@/tests/support/screen-actions';

async function fillBookingForm() {
  const fixture = await createSupervisionFixture();
  const services = await renderApp({ user: fixture.student, url: '/meetings' });

  await pressButton('Book a meeting');
  await fillField('Location', 'Library');
  await fillField('Agenda', 'First results');
  return { ...fixture, services };
}

async function submitOverlappingBooking() {
  const fixture = await fillBookingForm();
  await createApprovedMeeting(fixture, {
    startAt: getJakartaTimestamp(3, '23:30'),
    durationMin: 60,
  });

  await pickFieldTime('Start', getJakartaTimestamp(4, '00:15'));
  await pressButton('Send request');
}

it('books an available slot in 3 taps from the Meetings tab', async () => {
  const { student, lecturer, supervisionId } = await createSupervisionFixture();
  const startAt = getJakartaTimestamp(3, '09:20');
  const venue = { mode: 'virtual', videoLink: 'https://meet.example/sri' };
  const weekday = new Date(startAt).getDay();
  await saveOfficeHours(lecturer, [{ ...venue, weekday, slotDurationMin: 20 }]);
  await renderApp({ user: student, url: '/meetings' });

  await pressButton('Book a meeting');
  await pressControl('radio', new RegExp(`\\b${formatDate(startAt, 'date', 'en')}.*, 09:20`));
  await fillField('Agenda', 'First results');
  await submitSheet('Send request');

  expect(await listRecords('meetings', { supervisionId })).toMatchObject([
    { ...venue, startAt, durationMin: 20, status: 'requested' },
  ]);
});

it('omits the declined slot when a declined request is edited', async () => {
  const fixture = await createSupervisionFixture();
  const startAt = getJakartaTimestamp(3, '09:00');
  const date = formatDate(startAt, 'date', 'en');
  const weekday = new Date(startAt).getDay();
  await saveOfficeHours(fixture.lecturer, [{ weekday, slotDurationMin: 20 }]);
  await declineMeeting(
    fixture,
    await createRequestedMeeting(fixture, { startAt, durationMin: 20 }),
  );
  await renderApp({ user: fixture.student, url: '/meetings' });

  await pressButton('Edit to send again');

  await screen.findByRole('radio', { name: new RegExp(`\\b${date}.*, 09:20`) });
  expect(
    screen.queryByRole('radio', { name: new RegExp(`\\b${date}.*, 09:00`) }),
  ).not.toBeOnTheScreen();
});

it('accepts a link with surrounding spaces and an upper-case scheme', async () => {
  const { supervisionId } = await fillBookingForm();
  await pressControl('radio', 'Virtual');

  await fillField('Video link', ' HTTPS://meet.example/abc ');
  await submitSheet('Send request');

  expect(await listRecords('meetings', { supervisionId })).toMatchObject([
    { videoLink: 'https://meet.example/abc', location: null },
  ]);
});

it.each(['http://meet.example/abc', 'https://'])('refuses the link %s', async (videoLink) => {
  await fillBookingForm();
  await pressControl('radio', 'Virtual');

  await fillField('Video link', videoLink);
  await pressButton('Send request');

  expect(await screen.findByText('Add a link that starts with https://')).toBeOnTheScreen();
});

it('refuses a typed duration over 180 minutes', async () => {
  await fillBookingForm();
  await pressControl('radio', 'Other');

  await fillField('Duration in minutes', '181');
  await pressButton('Send request');

  expect(await screen.findByText('Choose 180 minutes or less.')).toBeOnTheScreen();
});

it('refuses a past start at the field as soon as it is picked', async () => {
  await fillBookingForm();

  await pickFieldTime('Start', Date.now() - MINUTE_MS);

  expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
});

describe("with the phone's clock an hour slow", () => {
  const getRealTime = Date.now;

  afterEach(() => {
    Date.now = getRealTime;
  });

  it("shows the server's refusal of a past start", async () => {
    await fillBookingForm();
    Date.now = () => getRealTime() - HOUR_MS;

    await pickFieldTime('Start', Date.now() + 30 * MINUTE_MS);
    await pressButton('Send request');

    expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
    expect(screen.queryByText('Check the date and start time above.')).not.toBeOnTheScreen();
  });
});

it('names an overlapping meeting that began before midnight', async () => {
  await submitOverlappingBooking();

  expect(await screen.findByText(/23:30–00:30 · Approved · Sampling$/)).toBeOnTheScreen();
});

it('opens the overlapping meeting without losing the form', async () => {
  await submitOverlappingBooking();

  await pressButton('Open that meeting');
  await screen.findByText('23:30–00:30 · 1 hour');
  await pressButton('Back');

  expect(await screen.findByDisplayValue('First results')).toBeOnTheScreen();
});

it('keeps the input and sends nothing when offline', async () => {
  const { services, supervisionId } = await fillBookingForm();
  await setOnline(services, false);

  await pressButton('Send request');

  await screen.findByText("You're offline. Connect and try again.");
  expect(screen.getByDisplayValue('First results')).toBeOnTheScreen();
  expect(await listRecords('meetings', { supervisionId })).toEqual([]);
});
