import { listReplacedIds } from '@/lib/chat/queued-message';

const queuedMessages = [
  { id: 'failed', supervisionId: 's1', status: 'failed' },
  { id: 'otherThread', supervisionId: 's2', status: 'sent' },
  { id: 'first', supervisionId: 's1', status: 'sent' },
  { id: 'second', supervisionId: 's1', status: 'sent' },
  { id: 'third', supervisionId: 's1', status: 'sent' },
].map((message, queuedAt) => ({ ...message, queuedAt }));

it('keeps a sent message until the page holds it', () => {
  expect(listReplacedIds(queuedMessages, [{ id: 'older' }])).toEqual([]);
});

it("replaces a message in the page and the thread's earlier sent messages", () => {
  expect(listReplacedIds(queuedMessages, [{ id: 'second' }])).toEqual(['first', 'second']);
});
