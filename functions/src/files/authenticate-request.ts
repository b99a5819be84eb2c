import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';

import { SECOND_MS } from '@/domain/time';
import type { Caller } from '@/functions/src/commands/command-context';

/** Returns null unless the request's bearer token is a valid ID token. */
export async function authenticateRequest(request: Request): Promise<Caller | null> {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (!idToken) {
    return null;
  }

  try {
    const { uid, email, auth_time } = await getAuth().verifyIdToken(idToken);
    return email ? { uid, email, authenticatedAt: auth_time * SECOND_MS } : null;
  } catch (error) {
    if (error instanceof FirebaseAuthError) {
      return null;
    }
    throw error;
  }
}
