import type { WriteContext } from '@/functions/src/database/record-transaction';

/** The claims of the caller's verified ID token. */
export interface Caller {
  uid: string;
  email: string;
  /** When the caller last entered the password. */
  authenticatedAt: number;
}

export interface CommandContext extends WriteContext {
  caller: Caller;
}
