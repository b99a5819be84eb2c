import { createStudent, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { listRecords } from '@/tests/support/records';
import { setSupervisionStatus } from '@/tests/support/supervision-status';

const RENAME_FILTER = { translationKey: 'thesisRenamed' };

function renameThesis({ student, supervisionId }, thesisTitle, caller = student) {
  return runCommandAs(caller, 'renameThesis', { supervisionId, thesisTitle });
}

it('stores a title that was pasted with line breaks on one line', async () => {
  await renameThesis(await createSupervisionFixture(), ' Deteksi penyakit\r\ndaun padi ');

  expect(await listRecords('supervisions')).toMatchObject([
    { thesisTitle: 'Deteksi penyakit daun padi' },
  ]);
});

it('notifies the lecturer of the title as typed', async () => {
  const fixture = await createSupervisionFixture();
  const thesisTitle = '<b>A/B</b> & {{name}} $t(key)';

  await renameThesis(fixture, thesisTitle);

  expect(await listRecords('notifications', RENAME_FILTER)).toMatchObject([
    { userId: fixture.lecturer.uid, title: `Thesis title changed to “${thesisTitle}”` },
  ]);
});

it('creates no event for an unchanged title', async () => {
  const fixture = await createSupervisionFixture({ thesisTitle: 'Padi' });

  await renameThesis(fixture, 'Padi');

  expect(await listRecords('activityEvents', RENAME_FILTER)).toEqual([]);
});

it('accepts emoji at the limit of 200 UTF-16 units', async () => {
  const thesisTitle = '🌾'.repeat(100);

  await renameThesis(await createSupervisionFixture(), thesisTitle);

  expect(await listRecords('supervisions')).toMatchObject([{ thesisTitle }]);
});

it('rejects a title of 201 UTF-16 units', async () => {
  const result = renameThesis(await createSupervisionFixture(), `a${'🌾'.repeat(100)}`);

  await expect(result).rejects.toMatchObject({ reason: 'invalid_input' });
});

it('rejects the lecturer', async () => {
  const fixture = await createSupervisionFixture();

  const result = renameThesis(fixture, 'Padi', fixture.lecturer);

  await expect(result).rejects.toMatchObject({ reason: 'forbidden' });
});

it('rejects another student', async () => {
  const result = renameThesis(await createSupervisionFixture(), 'Padi', await createStudent());

  await expect(result).rejects.toMatchObject({ reason: 'not_found' });
});

it('rejects an ended supervision', async () => {
  const fixture = await createSupervisionFixture();
  await setSupervisionStatus(fixture, 'completed');

  const result = renameThesis(fixture, 'Padi');

  await expect(result).rejects.toMatchObject({ reason: 'supervision_inactive' });
});
