import { createProfile } from '@/functions/src/accounts/create-profile';

export const accountHandlers = { createProfile };
