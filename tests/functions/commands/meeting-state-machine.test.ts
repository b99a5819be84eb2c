import fc from 'fast-check';

import {
  approveMeeting,
  cancelMeeting,
  createRequestedMeeting,
  declineMeeting,
  updateMeeting,
} from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { CommandError } from '@/domain/commands/command-error';
import { DAY_MS } from '@/domain/time';
import { runScheduledJobs } from '@/functions/src/jobs/run-scheduled-jobs';
import { BOOKED_AT, BOOKING } from '@/tests/support/meeting-times';
import { getRecord, listRecords } from '@/tests/support/records';

// The property runs several hundred transactions in sequence.
jest.setTimeout(300_000);

const isBeforeStart = (meeting, now) => now < meeting.startAt;
const isAfterEnd = (meeting, now) => now >= meeting.endAt;
const isAnyTime = () => true;

const TRANSITIONS = [
  { action: 'approve', from: 'requested', to: 'approved', when: isBeforeStart },
  { action: 'decline', from: 'requested', to: 'declined', when: isBeforeStart },
  { action: 'decline', from: 'approved', to: 'declined', when: isBeforeStart },
  { action: 'cancel', from: 'requested', to: 'cancelled', when: isBeforeStart },
  { action: 'cancel', from: 'approved', to: 'cancelled', when: isBeforeStart },
  { action: 'reschedule', from: 'requested', to: 'requested', when: isAnyTime },
  { action: 'reschedule', from: 'declined', to: 'requested', when: isAnyTime },
  { action: 'reschedule', from: 'approved', to: 'requested', when: isBeforeStart },
  { action: 'editAgenda', from: 'requested', to: 'requested', when: isBeforeStart },
  { action: 'editAgenda', from: 'declined', to: 'requested', when: isBeforeStart },
  { action: 'editAgenda', from: 'approved', to: 'approved', when: isBeforeStart },
  { action: 'runJobs', from: 'approved', to: 'done', when: isAfterEnd },
  { action: 'archiveAndReactivate', from: 'requested', to: 'cancelled', when: isBeforeStart },
  { action: 'archiveAndReactivate', from: 'approved', to: 'cancelled', when: isBeforeStart },
];

const ACTIONS = {
  approve: approveMeeting,
  decline: declineMeeting,
  cancel: cancelMeeting,
  reschedule: (fixture, meeting, { now }) =>
    updateMeeting(fixture, meeting, { startAt: Math.max(now, meeting.startAt) + DAY_MS, now }),
  editAgenda: (fixture, meeting, { now }) =>
    updateMeeting(fixture, meeting, { agenda: `Agenda ${meeting.version}`, now }),
  runJobs: (_fixture, _meeting, { now }) => runScheduledJobs(now),
  archiveAndReactivate: async ({ lecturer, supervisionId }, _meeting, options) => {
    for (const status of ['archived', 'active']) {
      await runCommandAs(lecturer, 'setSupervisionStatus', { supervisionId, status }, options);
    }
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('approve', 'approve', 'decline', 'runJobs', ...Object.keys(ACTIONS)),
  clockField: fc.constantFrom(...Array(5).fill('updatedAt'), 'startAt', 'endAt'),
});

function ignoreCommandError(error) {
  if (!(error instanceof CommandError)) {
    throw error;
  }
}

/** Runs `steps` on a new meeting, asserts each result, and returns the transitions that occurred. */
async function verifySteps(steps) {
  const fixture = await createSupervisionFixture();
  const transitions = [];
  let meeting = await createRequestedMeeting(fixture, BOOKING);
  let now = BOOKED_AT;

  for (const { action, clockField } of steps) {
    now = Math.max(now, meeting[clockField]);
    const transition = TRANSITIONS.find(
      (row) => row.action === action && row.from === meeting.status && row.when(meeting, now),
    );
    const expected = transition ? { status: transition.to, version: meeting.version + 1 } : meeting;

    await ACTIONS[action](fixture, meeting, { now }).catch(ignoreCommandError);

    meeting = await getRecord('meetings', meeting.id);
    expect(meeting).toMatchObject(expected);
    for (const reminder of await listRecords('reminders', { meetingId: meeting.id })) {
      expect(meeting).toMatchObject({ status: 'approved', startAt: reminder.startAt });
    }
    transitions.push(transition);
  }

  return transitions;
}

it('follows exactly the transition table for generated action sequences', async () => {
  const observedTransitions = [];
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 7 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      observedTransitions.push(...(await verifySteps(steps)));
    }),
    { seed: 1, numRuns: 60, unbiased: true },
  );

  expect(TRANSITIONS.filter((row) => !observedTransitions.includes(row))).toEqual([]);
});
