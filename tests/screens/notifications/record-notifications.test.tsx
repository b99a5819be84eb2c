import { screen, waitFor } from '@testing-library/react-native';

import { completeChapter, createChapter } from '@/dev/backend/chapter-fixture';
import { createRequestedMeeting } from '@/dev/backend/meeting-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { countUnreadNotifications } from '@/tests/support/notification-fixture';
import { listRecords } from '@/tests/support/records';
import { renderApp } from '@/tests/support/render-app';
import { pressButton } from '@/tests/support/screen-actions';

it("marks only the opened chapter's notifications read", async () => {
  const fixture = await createSupervisionFixture();
  await completeChapter(await createChapter(fixture, { title: 'Introduction' }));
  await completeChapter(await createChapter(fixture, { title: 'Conclusion' }));
  await renderApp({ user: fixture.student, url: '/chapters' });

  await pressButton(/Introduction/);

  const filter = { userId: fixture.student.uid, read: false };
  await waitFor(async () =>
    expect(await listRecords('notifications', filter)).toMatchObject([
      { title: 'Conclusion completed' },
    ]),
  );
});

it("marks a request's notification read when it is approved from the list", async () => {
  const fixture = await createSupervisionFixture();
  await createRequestedMeeting(fixture);
  const unreadCount = await countUnreadNotifications(fixture.lecturer);
  await renderApp({ user: fixture.lecturer, url: '/meetings' });
  await screen.findByRole('button', { name: `Notifications, ${unreadCount} new` });

  await pressButton(/^Approve Ayu Lestari/);

  await waitFor(async () =>
    expect(await countUnreadNotifications(fixture.lecturer)).toBe(unreadCount - 1),
  );
});
