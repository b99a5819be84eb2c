import { logger } from 'firebase-functions/logger';

import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { createFakePushSender } from '@/dev/fakePush';
import { renderEvent } from '@/functions/src/history/render-event';
import { handleNotificationWrite } from '@/functions/src/push/handle-notification-write';
import { listRecords } from '@/tests/support/records';

const pushId = 'lecturer-phone';
let lecturer, notification, pushes, pushSender;

beforeEach(async () => {
  lecturer = await createLecturer({ locale: 'id', timeZone: 'Asia/Makassar' });
  await runCommandAs(lecturer, 'registerPushId', { pushId });
  await createSupervisionFixture({ lecturer });
  [notification] = await listRecords('notifications', { userId: lecturer.uid });

  pushes = [];
  pushSender = createFakePushSender((push) => pushes.push(push));
});

afterEach(() => jest.restoreAllMocks());

it("sends a new notification in the recipient's locale", async () => {
  const { id, userId, type, supervisionId, refType, refId } = notification;

  await handleNotificationWrite(pushSender, null, notification);

  expect(pushes).toEqual([
    {
      pushId,
      title: 'Ayu Lestari',
      body: renderEvent(notification, 'id', 'Asia/Makassar'),
      data: { notificationId: id, userId, type, supervisionId, refType, refId },
    },
  ]);
});

it("formats a time in the recipient's time zone", async () => {
  const reminder = {
    ...notification,
    translationKey: 'meetingReminder',
    translationParams: { startAt: Date.parse('2027-01-12T10:15+07:00') },
  };

  await handleNotificationWrite(pushSender, null, reminder);

  expect(pushes[0].body).toMatch(/11[.:]15/);
});

it('sends again when the notification is replaced by a newer one', async () => {
  const newerNotification = { ...notification, createdAt: notification.createdAt + 1 };

  await handleNotificationWrite(pushSender, notification, newerNotification);

  expect(pushes).toHaveLength(1);
});

it.each([
  ['marked read', { read: true }],
  ['given a corrected name', { counterpartName: 'Ayu L.' }],
  ['deleted', null],
])('sends nothing when the notification is %s', async (_, changes) => {
  await handleNotificationWrite(
    pushSender,
    notification,
    changes && { ...notification, ...changes },
  );

  expect(pushes).toEqual([]);
});

it('sends nothing to a recipient with no pushId', async () => {
  await runCommandAs(lecturer, 'unregisterPushId', { pushId });

  await handleNotificationWrite(pushSender, null, notification);

  expect(pushes).toEqual([]);
});

it('logs a failed push and resolves', async () => {
  const error = new Error('status=503');
  const logError = jest.spyOn(logger, 'error').mockImplementation();

  await handleNotificationWrite({ sendPush: () => Promise.reject(error) }, null, notification);

  expect(logError).toHaveBeenCalledWith(expect.stringContaining(notification.id), error);
});
