import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';

import { FUNCTIONS_REGION } from '@/domain/region';

interface AppConfig {
  firebaseOptions: FirebaseOptions;
  functionsUrl: string;
  sentryDsn: string;
}

const variableSchema = z.string('is not set').trim().min(1, { error: 'is not set', abort: true });

const variablesSchema = z.object({
  FIREBASE_API_KEY: variableSchema,
  FIREBASE_PROJECT_ID: variableSchema.regex(
    /^[a-z][a-z0-9-]+$/,
    'must be a project id such as paraf-1a2b3, not a project name or number',
  ),
  SENTRY_DSN: variableSchema.regex(
    /^https?:\/\/\S+@\S+\/\d+$/,
    'must have the form https://KEY@HOST/PROJECT_NUMBER',
  ),
});

/** Reads the variables that app.config.ts embedded at build time. Throws if one is invalid. */
export function readAppConfig(): AppConfig {
  const { data: variables, error } = variablesSchema.safeParse(Constants.expoConfig?.extra ?? {});

  if (error) {
    const causes = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid build configuration: ${causes.join('; ')}. See .env.example.`);
  }

  const projectId = variables.FIREBASE_PROJECT_ID;

  return {
    firebaseOptions: { apiKey: variables.FIREBASE_API_KEY, projectId },
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
    sentryDsn: variables.SENTRY_DSN,
  };
}
