export const ACCOUNT_KEY = 'account';
export const LOCALE_KEY = 'locale';
export const PENDING_SIGN_OUT_KEY = 'pendingSignOut';
export const THEME_MODE_KEY = 'themeMode';

/** Data that can be rebuilt from the server. Without `name`, returns the prefix of all such keys. */
export function getCacheKey(uid: string, name: string = ''): string {
  return `cache/${uid}/${name}`;
}

export function getSelectedSupervisionKey(uid: string): string {
  return getCacheKey(uid, 'selectedSupervisionId');
}

/** Text that exists only on this phone. Without `name`, returns the prefix of all such keys. */
export function getUnsentKey(uid: string, name: string = ''): string {
  return `unsent/${uid}/${name}`;
}
