import Constants from 'expo-constants';

import { readAppConfig } from '@/lib/config/app-config';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const VARIABLES = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'demo-paraf',
  SENTRY_DSN: 'https://key@sentry.example/42',
};

it('builds the configuration from the variables, ignoring surrounding spaces', () => {
  Constants.expoConfig.extra = { ...VARIABLES, FIREBASE_PROJECT_ID: ' demo-paraf ' };

  expect(readAppConfig()).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'demo-paraf' },
    functionsUrl: 'https://asia-southeast2-demo-paraf.cloudfunctions.net',
    sentryDsn: VARIABLES.SENTRY_DSN,
  });
});

it('names every missing variable', () => {
  Constants.expoConfig.extra = undefined;

  expect(readAppConfig).toThrow(
    'FIREBASE_API_KEY is not set; FIREBASE_PROJECT_ID is not set; SENTRY_DSN is not set.',
  );
});

it.each([
  ['SENTRY_DSN', ' ', 'is not set.'],
  ['SENTRY_DSN', 'sentry.example', 'must have the form'],
  ['FIREBASE_PROJECT_ID', 'Paraf Production', 'must be a project id'],
])('refuses %s="%s"', (name, value, expectedCause) => {
  Constants.expoConfig.extra = { ...VARIABLES, [name]: value };

  expect(readAppConfig).toThrow(`${name} ${expectedCause}`);
});
