import { getAuth } from 'firebase-admin/auth';

/** An ID token stays valid for up to an hour after its account is deleted. */
export async function hasAuthAccount(uid: string): Promise<boolean> {
  const { users } = await getAuth().getUsers([{ uid }]);
  return users.length > 0;
}

export async function deleteAuthAccount(uid: string): Promise<void> {
  if (await hasAuthAccount(uid)) {
    await getAuth().deleteUser(uid);
  }
}
