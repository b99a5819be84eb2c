import { screen } from '@testing-library/react-native';

import {
  addNote,
  createChapter,
  createDraftFixture,
  requestRevision,
  uploadDraft,
} from '@/dev/backend/chapter-fixture';
import { createDoneMeeting } from '@/dev/backend/meeting-fixture';
import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { DAY_MS } from '@/domain/time';
import { createStatusEvents, listDescendingTimestamps } from '@/tests/support/history-fixture';
import { killApp, renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl } from '@/tests/support/screen-actions';

const MARKUP = '<b>R&D</b> {{name}} $t(common.save) a/b';
const MONDAY_AT = Date.parse('2025-03-03T08:12+07:00');

function openHistory({ supervisionId, student }, options) {
  return renderApp({ user: student, url: `/supervisions/${supervisionId}/history`, ...options });
}

it("shows each event's day, actor and deadline in the reader's language", async () => {
  const lecturer = await createLecturer({ locale: 'id' });
  const fixture = await createSupervisionFixture({ lecturer, now: MONDAY_AT });
  await requestRevision(await createChapter(fixture, { now: MONDAY_AT }), { now: MONDAY_AT });
  await createDoneMeeting(fixture, { startAt: MONDAY_AT + DAY_MS });

  await openHistory(fixture, { user: lecturer });

  await screen.findByText('Anda · 08:12 · Tenggat 6 Mar');
  expect(screen.getByText('Otomatis · 08:42')).toBeOnTheScreen();
  expect(screen.getAllByText('Ayu Lestari · 08:12')).toHaveLength(3);
  expect(screen.getAllByRole('heading', { name: /Maret 2025$/ })).toHaveLength(2);
});

it('shows markup as typed in an event that opens its record', async () => {
  const chapter = await createChapter(await createSupervisionFixture(), { title: MARKUP });
  await addNote(await uploadDraft(chapter), { body: MARKUP });
  await openHistory(chapter);
  await screen.findByText(`“${MARKUP}”`);

  await pressButton(`Note on ${MARKUP} v1`);

  expect(await screen.findByRole('heading', { name: 'Version 1' })).toBeOnTheScreen();
});

describe('with more than one page of events', () => {
  async function openLongHistory() {
    const draft = await createDraftFixture();
    await addNote(draft, { body: 'Older note', now: MONDAY_AT });
    await createStatusEvents(draft, listDescendingTimestamps(MONDAY_AT + DAY_MS, 30));
    await addNote(draft, { body: 'Newer note' });

    await openHistory(draft);
    await screen.findByText('“Newer note”');
    return draft;
  }

  it('finds the events of a filter beyond the first page', async () => {
    await openLongHistory();

    await pressControl('tab', 'Notes');

    expect(await screen.findByText('“Older note”')).toBeOnTheScreen();
  });

  it('filters the cached first page offline', async () => {
    const draft = await openLongHistory();
    await killApp();
    await openHistory(draft, { isOnline: false });

    await pressControl('tab', 'Notes');

    await screen.findByText('Older items will load when you reconnect.');
    expect(screen.getByText('“Newer note”')).toBeOnTheScreen();
    expect(screen.queryByText('Chapter 1 added')).not.toBeOnTheScreen();
  });
});
