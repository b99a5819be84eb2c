import type { LiveQuery } from '@/lib/cache/live-query';

export function getProfileQuery(uid: string): LiveQuery<'users'> {
  return { collection: 'users', documentId: uid };
}
