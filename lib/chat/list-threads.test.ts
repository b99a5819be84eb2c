import { listThreads } from '@/lib/chat/list-threads';

it('orders active threads by latest message, then by name, then ended threads', () => {
  const threads = listThreads([
    { studentName: 'Eka', status: 'completed', lastMessage: { sentAt: 3 } },
    { studentName: 'Bagas', status: 'active', lastMessage: null },
    { studentName: 'Ayu', status: 'active', lastMessage: null },
    { studentName: 'Citra', status: 'active', lastMessage: { sentAt: 1 } },
    { studentName: 'Dewi', status: 'active', lastMessage: { sentAt: 2 } },
  ]);

  expect(threads.map(({ studentName }) => studentName).join()).toBe('Dewi,Citra,Ayu,Bagas,Eka');
});

it('leaves out an ended thread with no messages', () => {
  expect(listThreads([{ status: 'archived', lastMessage: null }])).toEqual([]);
});
