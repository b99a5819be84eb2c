import { DeliveryDeduplicator } from '@/lib/notifications/delivery-deduplicator';

function recordDeliveries(refType, deliveries) {
  const deduplicator = new DeliveryDeduplicator();

  return deliveries.map(([channel, body]) =>
    deduplicator.recordDelivery({ body, data: { notificationId: 'id', refType } }, channel),
  );
}

it.each([
  ['firestore', 'push'],
  ['push', 'firestore'],
])('accepts %s and rejects a later %s, whatever its language', (firstChannel, secondChannel) => {
  const results = recordDeliveries('chapter', [
    [firstChannel, 'Penutup completed'],
    [secondChannel, 'Penutup selesai'],
  ]);

  expect(results).toEqual([true, false]);
});

it("rejects the late pushes of a thread's messages", () => {
  const results = recordDeliveries('thread', [
    ['firestore', 'first'],
    ['firestore', 'second'],
    ['push', 'first'],
    ['push', 'second'],
  ]);

  expect(results).toEqual([true, true, false, false]);
});

it('accepts a message that repeats an earlier text', () => {
  const results = recordDeliveries('thread', [
    ['firestore', 'ok'],
    ['push', 'ok'],
    ['push', 'ok'],
    ['firestore', 'ok'],
  ]);

  expect(results).toEqual([true, false, true, false]);
});
