import { decodeRecord, encodeRecord } from '@/domain/time-fields';

describe('encodeRecord', () => {
  it('converts nested time fields to dates', () => {
    const fields = encodeRecord({ lastDecision: { revisionDeadline: 5 }, attempts: [{ at: 7 }] });

    expect(fields).toEqual({
      lastDecision: { revisionDeadline: new Date(5) },
      attempts: [{ at: new Date(7) }],
    });
  });

  it('leaves other numbers and null times unchanged', () => {
    expect(encodeRecord({ order: 3, readAt: null })).toEqual({ order: 3, readAt: null });
  });
});

describe('decodeRecord', () => {
  it('converts timestamps to epoch milliseconds', () => {
    const record = decodeRecord('message-1', { sentAt: { toMillis: () => 12.75 } });

    expect(record).toEqual({ id: 'message-1', sentAt: 12 });
  });
});
