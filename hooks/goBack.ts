import { router } from 'expo-router';

/** A cold start from a link, notification or widget has no previous screen, so it falls back to Home. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
