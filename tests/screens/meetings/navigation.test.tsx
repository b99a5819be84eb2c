import { screen } from '@testing-library/react-native';

import { createDoneMeeting, createRequestedMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import * as queryListener from '@/lib/cache/query-listener';
import { getMeetingUrl } from '@/tests/support/meeting-data';
import { renderApp } from '@/tests/support/render-app';
import { doublePressButton, pressButton } from '@/tests/support/screen-actions';

const { addQueryListener } = queryListener;
let listenerSpy;

afterEach(() => listenerSpy?.mockRestore());

function failMeetingListeners() {
  listenerSpy = jest
    .spyOn(queryListener, 'addQueryListener')
    .mockImplementation((firestore, uid, definition, observer) => {
      const onRecords =
        definition.collection === 'meetings'
          ? () => observer.onError(new Error('listener for collection=meetings failed'))
          : observer.onRecords;

      return addQueryListener(firestore, uid, definition, { ...observer, onRecords });
    });
}

it("shows another supervision's meeting as unavailable", async () => {
  const { student, supervisionId } = await createSupervisionFixture();
  const { id } = await createRequestedMeeting(await createSupervisionFixture());

  await renderApp({ user: student, url: getMeetingUrl({ supervisionId, id }) });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});

it('reports no error for a link to a missing meeting', async () => {
  const { student, supervisionId } = await createSupervisionFixture();
  const url = getMeetingUrl({ supervisionId, id: 'missing' });

  const { crashReporter } = await renderApp({ user: student, url });

  await screen.findByText('This is no longer available');
  expect(crashReporter.reportError).not.toHaveBeenCalled();
});

it('loads a meeting on a retry after its listener has failed', async () => {
  const fixture = await createSupervisionFixture();
  const meeting = await createDoneMeeting(fixture);
  failMeetingListeners();
  await renderApp({ user: fixture.student, url: getMeetingUrl(meeting) });
  await screen.findByRole('button', { name: 'Retry' });
  listenerSpy.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('No minutes yet.')).toBeOnTheScreen();
});

it('opens one booking form for a double tap', async () => {
  const { student } = await createSupervisionFixture();
  await renderApp({ user: student, url: '/meetings' });

  await doublePressButton('Book a meeting');

  expect(await screen.findAllByText('Send request', { includeHiddenElements: true })).toHaveLength(
    1,
  );
});
