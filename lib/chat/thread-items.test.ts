import { DAY_MS } from '@/domain/time';
import { buildThreadItems, mergeThreadMessages } from '@/lib/chat/thread-items';

const noon = new Date(2027, 0, 11, 12).getTime();
const first = { id: 'a', sentAt: noon };
const second = { id: 'b', sentAt: noon + 1 };
const queuedWithSlowClock = { id: 'q', status: 'queued', queuedAt: noon - DAY_MS };

function listLabels(items) {
  return items.map(({ type, id }) => (type === 'day' ? type : id));
}

describe('mergeThreadMessages', () => {
  it("puts a queued message last although the phone's clock is slow", () => {
    const messages = mergeThreadMessages([second, first], [queuedWithSlowClock]);

    expect(messages).toEqual([first, second, queuedWithSlowClock]);
  });

  it("shows only the server's copy of a message that is still queued", () => {
    expect(mergeThreadMessages([first], [{ id: first.id, status: 'queued' }])).toEqual([first]);
  });
});

describe('buildThreadItems', () => {
  it('starts each day with a separator', () => {
    const items = buildThreadItems([first, second, { id: 'c', sentAt: noon + DAY_MS }], true);

    expect(listLabels(items)).toEqual(['day', 'a', 'b', 'day', 'c']);
  });

  it('omits the first separator while an older page may continue that day', () => {
    expect(listLabels(buildThreadItems([first, second], false))).toEqual(['a', 'b']);
  });

  it('starts no earlier day for a message queued with a slow clock', () => {
    const items = buildThreadItems([first, queuedWithSlowClock], true);

    expect(listLabels(items)).toEqual(['day', 'a', 'q']);
  });
});
