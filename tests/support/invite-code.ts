import { runCommandAs } from '@/dev/backend/test-user';

export async function createInviteCode(lecturer) {
  const { code } = await runCommandAs(lecturer, 'createInviteCode', {});
  return code;
}
