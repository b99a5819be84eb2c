import { createProfile } from '@/functions/src/accounts/create-profile';
import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { registerPushId, unregisterPushId } from '@/functions/src/accounts/push-registration';
import { updateProfile } from '@/functions/src/accounts/update-profile';

export const accountHandlers = {
  createProfile,
  updateProfile,
  registerPushId,
  unregisterPushId,
  deleteAccount,
};
