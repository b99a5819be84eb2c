import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '@/functions/src/create-functions';

initializeApp();

export const { runCommand } = createFunctions();
