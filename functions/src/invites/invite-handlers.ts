import { createInviteCode } from '@/functions/src/invites/create-invite-code';
import { redeemInviteCode } from '@/functions/src/invites/redeem-invite-code';
import { revokeInviteCode } from '@/functions/src/invites/revoke-invite-code';

export const inviteHandlers = { createInviteCode, revokeInviteCode, redeemInviteCode };
