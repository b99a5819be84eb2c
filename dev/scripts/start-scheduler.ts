import { initializeAdminApp } from '@/dev/backend/admin-app';
import { runSchedulerLoop } from '@/dev/backend/scheduler';

initializeAdminApp();
console.log('The emulators and the scheduled jobs are running. Ctrl-C stops them.');
void runSchedulerLoop();
