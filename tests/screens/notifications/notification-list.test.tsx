import { screen, waitFor } from '@testing-library/react-native';

import { completeChapter, createChapter } from '@/dev/backend/chapter-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import {
  capturePush,
  countUnreadNotifications,
  createStudentNotifications,
  findNotification,
} from '@/tests/support/notification-fixture';
import { killApp, renderApp } from '@/tests/support/render-app';
import { pressButton, setOnline } from '@/tests/support/screen-actions';

const MARKUP = '<b>R&D</b> {{name}} $t(common.save) a/b';

async function openListWithCompletedChapter(title) {
  const fixture = await createSupervisionFixture();
  await completeChapter(await createChapter(fixture, { title }));

  const services = await renderApp({ user: fixture.student, url: '/notifications' });
  await screen.findByRole('button', { name: 'Mark all read' });
  return { ...fixture, services };
}

it('shows markup as typed, in the list and in the push', async () => {
  const { student } = await openListWithCompletedChapter(MARKUP);

  const push = await capturePush(student, await findNotification(student));

  expect(push.body).toBe(`${MARKUP} completed`);
  expect(screen.getByRole('button', { name: `${MARKUP} completed` })).toHaveTextContent(
    /Dr\. Sri Wahyuni, M\.Kom\./,
  );
});

it('marks all notifications read, beyond the loaded page', async () => {
  const fixture = await createSupervisionFixture();
  await createStudentNotifications(fixture, 35);
  await renderApp({ user: fixture.student });
  await screen.findByText('Your thesis');
  await pressButton('Notifications, 35 new');

  await pressButton('Mark all read');

  await screen.findByText('Nothing unread');
  await waitFor(async () => expect(await countUnreadNotifications(fixture.student)).toBe(0));
});

it('opens a notification after an offline launch', async () => {
  const { student } = await openListWithCompletedChapter('Introduction');
  await killApp();
  await renderApp({ user: student, url: '/notifications', isOnline: false });

  await pressButton('Introduction completed');

  expect(await screen.findByRole('heading', { name: 'Introduction' })).toBeOnTheScreen();
});

it('shows a notification opened offline as read, and stores that on reconnecting', async () => {
  const { student, services } = await openListWithCompletedChapter('Introduction');
  await setOnline(services, false);

  await pressButton(/^Unread · Introduction completed/);
  await pressButton('Back');
  await screen.findByText('Nothing unread');
  await setOnline(services, true);

  await waitFor(async () => expect(await countUnreadNotifications(student)).toBe(0));
});

it('marks a notification opened offline as read after a restart', async () => {
  const { student, services } = await openListWithCompletedChapter('Introduction');
  await setOnline(services, false);
  await pressButton(/^Unread · Introduction completed/);
  await screen.findByRole('heading', { name: 'Introduction' });
  await killApp();

  await renderApp({ user: student });

  await waitFor(async () => expect(await countUnreadNotifications(student)).toBe(0));
});

describe("a thread's notification", () => {
  let lecturer, services;

  beforeEach(async () => {
    const fixture = await createSupervisionFixture();
    await createMessage(fixture, { body: 'Selamat pagi' });

    lecturer = fixture.lecturer;
    services = await renderApp({ user: lecturer, url: '/notifications' });
    await screen.findByLabelText(/^Unread · Selamat pagi/);
  });

  it('becomes read with its messages', async () => {
    await pressButton(/^Unread · Selamat pagi/);

    await waitFor(async () =>
      expect(await findNotification(lecturer, { type: 'new_message' })).toMatchObject({
        read: true,
      }),
    );
  });

  it('stays unread when it is opened offline', async () => {
    await setOnline(services, false);

    await pressButton(/^Unread · Selamat pagi/);
    await pressButton('Back');

    expect(await screen.findByLabelText(/^Unread · Selamat pagi/)).toBeOnTheScreen();
  });
});
