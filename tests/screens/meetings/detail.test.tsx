import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  approveMeeting,
  createApprovedMeeting,
  createDoneMeeting,
  createRequestedMeeting,
  updateMeeting,
} from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { submitSheet, waitForButtonRemoval } from '@/tests/support/meeting-actions';
import { getJakartaTimestamp, getMeetingUrl } from '@/tests/support/meeting-data';
import { getRecord } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { fillField, pressButton } from '@/tests/support/screen-actions';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const VERSION_CONFLICT_MESSAGE = /^This changed while you were looking at it/;

async function openMeetingAs(role, createMeeting, fields) {
  const fixture = await createSupervisionFixture();
  const meeting = await createMeeting(fixture, fields);
  const services = await renderApp({ user: fixture[role], url: getMeetingUrl(meeting) });
  return { fixture, meeting, services };
}

async function submitConflictingEdit() {
  const { fixture, meeting } = await openMeetingAs('student', createRequestedMeeting);
  await pressButton('Edit');
  await fillField('Agenda', 'Dataset split');
  await approveMeeting(fixture, meeting);

  await pressButton('Save changes');
  await screen.findByText(VERSION_CONFLICT_MESSAGE);
}

it('cancels a meeting after a confirmation', async () => {
  const { services } = await openMeetingAs('student', createApprovedMeeting);

  await pressButton('Cancel meeting');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(services.confirmationDialog.requestConfirmation).toHaveBeenCalledTimes(1);
});

it('declines a request with a reason', async () => {
  await openMeetingAs('lecturer', createRequestedMeeting);

  await pressButton(/^Decline Ayu Lestari/);
  await fillField('Reason', 'Exams & <b>grading</b> {{name}}');
  await submitSheet('Decline meeting');

  expect(await screen.findByText('Exams & <b>grading</b> {{name}}')).toBeOnTheScreen();
});

it('refuses to decline a meeting that has moved, and shows its current time', async () => {
  const { fixture, meeting } = await openMeetingAs('lecturer', createRequestedMeeting);
  await pressButton(/^Decline Ayu Lestari/);
  await fillField('Reason', 'I am teaching then.');
  await updateMeeting(fixture, meeting, { startAt: getJakartaTimestamp(5, '14:00') });

  await pressButton('Decline meeting');

  await screen.findByText(VERSION_CONFLICT_MESSAGE);
  expect(await screen.findByText('14:00–14:30 · Room B-204')).toBeOnTheScreen();
  expect(await getRecord('meetings', meeting.id)).toMatchObject({ status: 'requested' });
});

it('shows the current meeting when an edit has a version conflict', async () => {
  await submitConflictingEdit();

  expect(await screen.findByRole('button', { name: /Approved/ })).toHaveTextContent(/Sampling/);
});

it('saves the typed edit when it is sent again after a version conflict', async () => {
  await submitConflictingEdit();
  await screen.findByRole('button', { name: /Approved/ });

  await submitSheet('Save changes');

  expect(await screen.findByText('Dataset split')).toBeOnTheScreen();
});

it('saves the minutes of a done meeting', async () => {
  await openMeetingAs('lecturer', createDoneMeeting);

  await pressButton('Add minutes');
  await fillField('Minutes', 'Split the data by district.');
  await submitSheet('Save');

  expect(await screen.findByText('Split the data by district.')).toBeOnTheScreen();
});

it('removes the minutes button when the supervision ends', async () => {
  const { fixture } = await openMeetingAs('lecturer', createDoneMeeting);
  await screen.findByRole('button', { name: 'Add minutes' });

  await setSupervisionStatus(fixture, 'archived');

  await waitForButtonRemoval('Add minutes');
  expect(screen.getByText(/read-only/)).toBeOnTheScreen();
});

it('opens the video link of an approved meeting', async () => {
  await openMeetingAs('student', createApprovedMeeting, { mode: 'virtual' });

  await pressButton('Join video call');

  expect(Linking.openURL).toHaveBeenCalledWith('https://meet.example/abc');
});

it('adds an approved meeting to the device calendar', async () => {
  const { meeting, services } = await openMeetingAs('lecturer', createApprovedMeeting);

  await pressButton('Add to calendar');

  await screen.findByText('Added to your calendar');
  expect(services.calendar.addEvent).toHaveBeenCalledWith({
    title: 'Supervision with Ayu Lestari',
    startAt: meeting.startAt,
    endAt: meeting.endAt,
    location: 'Room B-204',
    notes: 'Sampling',
  });
});

it('leads to the system settings when calendar access is denied', async () => {
  const { services } = await openMeetingAs('student', createApprovedMeeting);
  services.calendar.addEvent.mockResolvedValue('permission_denied');
  await pressButton('Add to calendar');
  await screen.findByText("Paraf can't use your calendar");

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
