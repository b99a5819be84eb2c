import '@/tests/support/render-app';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { SessionContext } from '@/contexts/session-context';
import { createSignedInClient } from '@/dev/backend/signed-in-client';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { getCollection } from '@/functions/src/database/collections';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { LiveQueryStore } from '@/lib/cache/live-query-store';
import { createQueryClient } from '@/lib/cache/query-client';
import { getHistoryQuery } from '@/lib/history/history-queries';
import { createStatusEvents } from '@/tests/support/history-fixture';

const PAGE_SIZE = 3;
const DISTINCT_TIMESTAMPS = [100, 90, 80, 70, 60, 50, 40, 30, 20, 10];

async function renderPagedEvents(timestamps) {
  const fixture = await createSupervisionFixture({ now: 1 });
  await createStatusEvents(fixture, timestamps);

  const queryClient = createQueryClient();
  const liveQueries = new LiveQueryStore(fixture.student.uid, queryClient, {
    firebase: await createSignedInClient(fixture.student),
    crashReporter: { reportError: jest.fn() },
  });
  const Providers = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={{ liveQueries }}>{children}</SessionContext>
    </QueryClientProvider>
  );

  const query = { ...getHistoryQuery(fixture.supervisionId, 'all'), limit: PAGE_SIZE };
  const { result } = renderHook(() => usePagedQuery(query), { wrapper: Providers });
  await waitFor(() => expect(result.current.state.status).toBe('ready'));

  return { fixture, result };
}

async function loadNextPage(result) {
  await act(async () => result.current.pagination.loadNextPage());
  await waitFor(() => expect(result.current.pagination.lastPageStatus).toBe('ready'));
}

async function loadAllPages(result) {
  while (result.current.pagination.hasNextPage) {
    await loadNextPage(result);
  }
}

async function expectAllStoredEvents({ supervisionId }, result) {
  const snapshot = await getCollection('activityEvents')
    .where('supervisionId', '==', supervisionId)
    .get();
  // Firestore orders the records of one time by descending id.
  const expectedEvents = snapshot.docs
    .map((document) => document.data())
    .reverse()
    .sort((a, b) => b.at - a.at);

  await waitFor(() => expect(result.current.state.data).toEqual(expectedEvents));
}

it('adds one page for each request', async () => {
  const { result } = await renderPagedEvents(DISTINCT_TIMESTAMPS);

  await loadNextPage(result);

  expect(result.current.state.data.map(({ at }) => at)).toEqual([100, 90, 80, 70, 60, 50]);
});

it('lists each record once when a tie in time spans several pages', async () => {
  const { fixture, result } = await renderPagedEvents([90, ...Array(8).fill(50), 20, 10]);

  await loadAllPages(result);

  await expectAllStoredEvents(fixture, result);
});

it('loses no record when more than a page of new ones arrives', async () => {
  const { fixture, result } = await renderPagedEvents(DISTINCT_TIMESTAMPS);
  await loadAllPages(result);

  await createStatusEvents(fixture, [200, 210, 220, 230]);

  await expectAllStoredEvents(fixture, result);
});

it('loses no record when late ones arrive inside a middle page', async () => {
  const { fixture, result } = await renderPagedEvents(DISTINCT_TIMESTAMPS);
  await loadAllPages(result);

  await createStatusEvents(fixture, [71, 72, 73]);

  await expectAllStoredEvents(fixture, result);
});

it('moves a record of an older page to the top when its time changes', async () => {
  const { fixture, result } = await renderPagedEvents(DISTINCT_TIMESTAMPS);
  await loadAllPages(result);
  const event = result.current.state.data[4];

  await getCollection('activityEvents')
    .doc(event.id)
    .set({ ...event, at: 200 });

  await expectAllStoredEvents(fixture, result);
});
