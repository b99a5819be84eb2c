import { createInviteCode } from '@/functions/src/invites/create-invite-code';
import { redeemInviteCode } from '@/functions/src/invites/redeem-invite-code';

export const inviteHandlers = { createInviteCode, redeemInviteCode };
