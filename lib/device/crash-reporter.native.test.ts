import * as Sentry from '@sentry/react-native';
import { FirebaseError } from 'firebase/app';

import { CommandError } from '@/domain/commands/command-error';
import { createCrashReporter } from '@/lib/device/crash-reporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example/42';
const USER_TEXT = 'Analisis Sentimen';
const FRAME = { filename: 'app:///index.android.bundle', lineno: 1, colno: 4821, in_app: true };
const MECHANISM = { type: 'onerror', handled: false };

const EVENT = {
  release: 'id.paraf.app@1.0.0+1',
  debug_meta: { images: [{ type: 'sourcemap', debug_id: 'debug-1' }] },
  message: USER_TEXT,
  transaction: USER_TEXT,
  user: { id: 'user-1', email: USER_TEXT },
  extra: { input: USER_TEXT },
  tags: { title: USER_TEXT },
  request: { url: USER_TEXT },
  breadcrumbs: [{ message: USER_TEXT }],
  contexts: { device: { model: 'SM-A055F', name: USER_TEXT }, route: { name: USER_TEXT } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: USER_TEXT,
        mechanism: { ...MECHANISM, data: { url: USER_TEXT } },
        stacktrace: { frames: [{ filename: USER_TEXT }, { ...FRAME, function: USER_TEXT }] },
      },
    ],
  },
};

function getSentEvent(originalException) {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0].beforeSend(EVENT, { originalException });
}

it('disables the data that would bypass beforeSend', () => {
  createCrashReporter(DSN);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    dsn: DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false,
  });
});

it.each([
  ['an Error with a code', Object.assign(new Error(USER_TEXT), { code: USER_TEXT })],
  ['a CommandError', new CommandError('invalid_input', USER_TEXT, { title: USER_TEXT })],
  ['a string', USER_TEXT],
])("sends none of the user's text for %s", (_description, error) => {
  expect(JSON.stringify(getSentEvent(error))).not.toContain(USER_TEXT);
});

it('keeps the uid, the error type and what symbolication needs', () => {
  expect(getSentEvent(new TypeError(USER_TEXT))).toMatchObject({
    user: { id: 'user-1' },
    release: EVENT.release,
    debug_meta: EVENT.debug_meta,
    exception: {
      values: [{ type: 'TypeError', mechanism: MECHANISM, stacktrace: { frames: [FRAME] } }],
    },
  });
});

it.each([
  ['meeting_overlap', new CommandError('meeting_overlap', USER_TEXT)],
  ['functions/internal', new FirebaseError('functions/internal', USER_TEXT)],
])('tags the event with errorCode=%s', (errorCode, error) => {
  expect(getSentEvent(error).tags).toEqual({ errorCode });
});

it.each([
  ['user-1', { id: 'user-1' }],
  [null, null],
])('passes userId=%s to Sentry', (userId, expectedUser) => {
  createCrashReporter(DSN).setUserId(userId);

  expect(Sentry.setUser).toHaveBeenLastCalledWith(expectedUser);
});

it('captures a reported error', () => {
  const error = new Error('Request failed');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
