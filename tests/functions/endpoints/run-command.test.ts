import { randomUUID } from 'node:crypto';

import { httpsCallable } from 'firebase/functions';

import {
  closeAllClients,
  createSignedInClient,
  createSignedOutClient,
} from '@/dev/backend/signed-in-client';
import { createLecturer, createStudent } from '@/dev/backend/supervision-fixture';
import { getRecord } from '@/tests/support/records';

function requestInviteCode({ functions }) {
  const runCommand = httpsCallable(functions, 'runCommand');
  return runCommand({ commandName: 'createInviteCode', idempotencyKey: randomUUID(), input: {} });
}

afterEach(closeAllClients);

it('runs a command as the signed-in user and returns its result', async () => {
  const lecturer = await createLecturer();

  const { data } = await requestInviteCode(await createSignedInClient(lecturer));

  expect(await getRecord('inviteCodes', data.code)).toMatchObject({ lecturerId: lecturer.uid });
});

it('rejects a signed-out caller', async () => {
  await expect(requestInviteCode(createSignedOutClient())).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

it('returns the reason of a CommandError in details', async () => {
  const client = await createSignedInClient(await createStudent());

  await expect(requestInviteCode(client)).rejects.toMatchObject({
    code: 'functions/permission-denied',
    details: { reason: 'forbidden' },
  });
});
