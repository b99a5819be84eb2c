// Usage: start-app.ts [lan]
// Seeds the running emulators, then runs the scheduled jobs and Expo until Expo exits.
import { spawn } from 'node:child_process';

import { initializeAdminApp } from '@/dev/backend/admin-app';
import { runSchedulerLoop } from '@/dev/backend/scheduler';
import { seedSemester } from '@/dev/seed/seed-semester';

function startExpo(isLan: boolean): void {
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port=8081'];
  const nodeArguments = isLan
    ? [...expoArguments, '--lan']
    : ['--require', require.resolve('./bind-to-loopback.cjs'), ...expoArguments, '--localhost'];

  const expoProcess = spawn(process.execPath, nodeArguments, {
    stdio: 'inherit',
    // Offline, Expo asks for no account.
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

async function main(): Promise<void> {
  initializeAdminApp();

  console.log('Seeding a semester...');
  await seedSemester();

  startExpo(process.argv.includes('lan'));
  await runSchedulerLoop();
}

void main();
