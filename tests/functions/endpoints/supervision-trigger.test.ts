import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { getCollection } from '@/functions/src/database/collections';
import { listRecords } from '@/tests/support/records';
import { waitUntil } from '@/tests/support/wait-until';

it("deletes a supervision's records when the supervision is deleted", async () => {
  const { supervisionId } = await createSupervisionFixture();
  const hasNoEvents = async () =>
    (await listRecords('activityEvents', { supervisionId })).length === 0;

  await getCollection('supervisions').doc(supervisionId).delete();

  expect(await waitUntil(hasNoEvents)).toBe(true);
});
