import type { QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signOut } from 'firebase/auth';

import { getProfileQuery } from '@/lib/accounts/account-queries';
import { LiveQueryStore } from '@/lib/cache/live-query-store';
import { ACTIVE_CHAPTERS_QUERY } from '@/lib/chapters/chapter-queries';
import { MessageQueue } from '@/lib/chat/message-queue';
import type { Account } from '@/lib/launch-state';
import { OPEN_MEETINGS_QUERY } from '@/lib/meetings/meeting-queries';
import type { Services } from '@/lib/services';
import {
  ACCOUNT_KEY,
  getSelectedSupervisionKey,
  getUnsentKey,
  PENDING_SIGN_OUT_KEY,
} from '@/lib/storage/storage-keys';
import { getStoredValueQuery } from '@/lib/storage/stored-value-query';
import { deleteKeys, listKeys, loadValue, saveValue } from '@/lib/storage/versioned-storage';
import { SUPERVISIONS_QUERY } from '@/lib/supervisions/supervision-queries';

export interface Session extends Account {
  liveQueries: LiveQueryStore;
  messageQueue: MessageQueue;
  /** Removes the account from this phone, with its unsent work. It never waits for the network. */
  signOut(): Promise<void>;
}

/** Holds the signed-in account: the one stored on the phone at first, then the one Auth reports. */
export class SessionStore {
  private session: Session | null = null;
  private isSignOutPending = false;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly services: Services,
    private readonly queryClient: QueryClient,
  ) {}

  readonly getSession = (): Session | null => this.session;

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens `account` with the cached data of its first screen, without waiting for Auth. */
  async restoreSession(account: Account): Promise<void> {
    const session = this.createSession(account);
    const queries = [
      getProfileQuery(account.uid),
      SUPERVISIONS_QUERY,
      ACTIVE_CHAPTERS_QUERY,
      OPEN_MEETINGS_QUERY,
    ];
    const selectionQuery = getStoredValueQuery(account.uid, getSelectedSupervisionKey(account.uid));

    await Promise.all([
      ...queries.map((query) => session.liveQueries.restoreQuery(query)),
      this.queryClient.prefetchQuery(selectionQuery),
    ]);
    this.session = session;
  }

  /** Completes a sign-out that Auth had not stored when the app last ended. */
  async resumeSignOut(): Promise<void> {
    if (await loadValue<boolean>(PENDING_SIGN_OUT_KEY)) {
      this.startAuthSignOut();
    }
  }

  /** Returns the unsubscribe function. */
  observeAuthState(): () => void {
    const { firebase, crashReporter } = this.services;
    crashReporter.setUserId(this.session?.uid ?? null);

    return onAuthStateChanged(firebase.auth, (user) => {
      if (!this.isSignOutPending && user?.uid !== this.session?.uid) {
        const account = user && { uid: user.uid, email: user.email ?? '' };
        this.replaceSession(account).catch((error) => crashReporter.reportError(error));
      }
    });
  }

  private createSession(account: Account): Session {
    return {
      ...account,
      liveQueries: new LiveQueryStore(account.uid, this.queryClient, this.services),
      messageQueue: new MessageQueue(account.uid, this.services.crashReporter),
      signOut: () => this.signOutAccount(account.uid),
    };
  }

  private async signOutAccount(uid: string): Promise<void> {
    this.startAuthSignOut();

    try {
      await this.replaceSession(null);
    } finally {
      // A screen can save its text as it closes, so this follows the end of the session.
      await deleteKeys(await listKeys(getUnsentKey(uid)));
    }
  }

  /**
   * Auth queues a sign-out behind its session restore, which waits up to a minute for the network.
   * Until then it still reports the account, after a restart too.
   */
  private startAuthSignOut(): void {
    const { firebase, crashReporter } = this.services;

    this.isSignOutPending = true;
    const authSignOut = signOut(firebase.auth).finally(() => {
      this.isSignOutPending = false;
    });

    Promise.all([authSignOut, saveValue(PENDING_SIGN_OUT_KEY, true)])
      .then(() => saveValue(PENDING_SIGN_OUT_KEY, null))
      .catch((error) => crashReporter.reportError(error));
  }

  /** Unsent work stays: after an expired session, the same account's next sign-in finds it. */
  private async replaceSession(account: Account | null): Promise<void> {
    const previousSession = this.session;

    this.session = account && this.createSession(account);
    this.services.crashReporter.setUserId(account?.uid ?? null);
    this.listeners.forEach((listener) => listener());

    await Promise.all([
      saveValue(ACCOUNT_KEY, account),
      previousSession?.liveQueries.closeAndClear(),
      previousSession && this.services.fileViewer.clearDownloads(),
      previousSession && this.services.pushService.unregister(),
    ]);
  }
}
