import { router } from 'expo-router';

/** A screen that was opened by a link has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Closes every screen above the tabs. */
export function navigateHome(): void {
  router.dismissTo('/');
}
