// Usage: run-with-emulators.ts [--lan] COMMAND
// Builds the dev functions, starts the emulators, runs COMMAND and stops the emulators.
import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { DEV_PROJECT_ID, LOOPBACK_HOST } from '@/dev/emulator-config';
import firebaseConfig from '@/firebase.dev.json';

function writeLanConfig(): string {
  const configPath = 'firebase.lan.json';
  writeFileSync(configPath, JSON.stringify(firebaseConfig).replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return configPath;
}

const isLan = process.argv[2] === '--lan';
const command = process.argv.slice(isLan ? 3 : 2).join(' ');

buildSync({
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/dist/index.js',
  bundle: true,
  platform: 'node',
  external: ['firebase-admin', 'firebase-functions'],
});

const firebaseProcess = spawn(
  'firebase',
  [
    'emulators:exec',
    `--config=${isLan ? writeLanConfig() : 'firebase.dev.json'}`,
    `--project=${DEV_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
    command,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      // Each concurrent invocation starts a 140 MB worker; the default limit is 50.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  },
);

// Ctrl-C reaches the whole process group; this process must outlive the emulators' shutdown.
process.on('SIGINT', () => {});

firebaseProcess.on('error', (error) => {
  console.error(
    `Cannot start the Firebase CLI (${error.message}). See the README's prerequisites.`,
  );
  process.exit(1);
});
firebaseProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
