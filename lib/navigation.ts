import { router } from 'expo-router';

/** A screen that a link opened can have no history behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function isSheetRoute(routeName: string): boolean {
  return routeName.startsWith('(sheets)/');
}
